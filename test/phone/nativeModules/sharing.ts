import { device } from "../device";

export const shareAsync = async (uri: string) => void device.sharedFileUris.push(uri);
