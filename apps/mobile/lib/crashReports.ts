import { createContext } from "react";

/** Receives each error that an error boundary catches, with the boundary's label. */
export type CrashReporter = (error: unknown, boundary: string) => void;

export const CrashReporterContext = createContext<CrashReporter | undefined>(undefined);
