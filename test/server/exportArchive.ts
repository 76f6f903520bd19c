import { buildRoutePath } from "@bothways/core/contract/routes";
import { unzipSync } from "fflate";

export const requestExport = (server: { url: string }, user: { token: string }) =>
  fetch(`${server.url}${buildRoutePath("downloadExport")}`, {
    headers: { Authorization: `Bearer ${user.token}` },
  });

/** Downloads and unzips `user`'s export. */
export const downloadExport = async (server: { url: string }, user: { token: string }) => {
  const response = await requestExport(server, user);
  if (!response.ok) throw new Error(`downloadExport returned ${response.status}`);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const readText = (path: string) => Buffer.from(files[path] ?? []).toString();
  return {
    files,
    imagePaths: Object.keys(files).filter((path) => path.startsWith("images/")),
    page: readText("index.html"),
    csv: readText("check-ins.csv"),
    data: JSON.parse(readText("data.json")),
  };
};
