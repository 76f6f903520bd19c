import type { RouteHandlers } from "../http/handlers";
import { getStory, getStoryMonth } from "./service";

export const storyHandlers = {
  getStory,
  getStoryMonth: (context, { params }) => getStoryMonth(context, params.month),
} satisfies Partial<RouteHandlers>;
