import { QueryFallback } from "@/components/error/queryFallback";
import { PastGifts } from "@/components/story/pastGifts";
import { PastGoals } from "@/components/story/pastGoals";
import { StoryCalendar } from "@/components/story/storyCalendar";
import { StoryTotals } from "@/components/story/storyTotals";
import { EmptyState } from "@/components/ui/emptyState";
import { Screen } from "@/components/ui/screen";
import { useApiQuery } from "@/data/hooks/api";

const Story = () => {
  const { data: story, error, refetch } = useApiQuery("getStory", {});
  if (!story) return <QueryFallback error={error} refetch={refetch} />;
  if (story.firstWeekStart === null) {
    return (
      <>
        <PastGifts />
        <EmptyState message="Your story begins with your first week." />
      </>
    );
  }
  return (
    <>
      <StoryTotals story={story} />
      <StoryCalendar firstDate={story.firstWeekStart} />
      <PastGifts />
      <PastGoals />
    </>
  );
};

export const StoryScreen = () => (
  <Screen title="Our story" description="Everything you've made time for.">
    <Story />
  </Screen>
);
