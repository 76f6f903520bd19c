import { type Ref, useState } from "react";

import { Logo } from "./logo";

const BuildingScreen = () => (
  <div
    role="status"
    className="absolute inset-0 flex flex-col items-center justify-center gap-1 bg-background px-10 text-center"
  >
    <span className="mb-5 text-5xl motion-safe:animate-pulse">
      <Logo />
    </span>
    <p className="text-lg font-semibold">Building the app</p>
    <p className="text-muted-foreground">
      The first time takes a minute or two. After that it takes seconds.
    </p>
  </div>
);

type PhoneFrameProps = { title: string; initialUrl: string; ref: Ref<HTMLIFrameElement> };

export const PhoneFrame = ({ title, initialUrl, ref }: PhoneFrameProps) => {
  const [src] = useState(initialUrl);
  const [hasLoaded, setHasLoaded] = useState(false);
  return (
    <div className="relative box-content w-[calc(390px*var(--phone-scale))] shrink-0 overflow-clip rounded-[36px] border-6 border-primary bg-background pt-4 pb-2 dark:border-muted">
      <iframe
        ref={ref}
        title={title}
        src={src}
        allow="camera; clipboard-read; clipboard-write"
        onLoad={() => setHasLoaded(true)}
        className="size-[calc(100%/var(--phone-scale))] origin-top-left transform-[scale(var(--phone-scale))]"
      />
      {!hasLoaded && <BuildingScreen />}
    </div>
  );
};
