import type { Notice } from "@bothways/core/contract/notices";
import { useRef } from "react";
import { ExternalLink } from "react-feather";

import type { NoticeTapMessage } from "../controlSchemas";
import type { PageState, PhoneState, PhoneUrls } from "../pageContract";
import { useHasLastControlFailed, usePageState } from "./controls";
import { LockScreen } from "./lockScreen";
import { Mailbox } from "./mailbox";
import { PhoneFrame } from "./phoneFrame";
import { Toolbar } from "./toolbar";

// "Continue in this browser", on the page of a mail or invite link, leads here with the app's path.
const linkedAppPath = `${window.location.pathname}${window.location.search}`;
window.history.replaceState(null, "", "/");

/** The link opens in the first phone whose mailbox holds it. */
const getInitialUrl = (phone: PhoneState, phones: PhoneState[]) => {
  const linkedPhone = phones.find(({ inbox }) =>
    inbox.some((item) => item.appPath === linkedAppPath),
  );
  return phone === linkedPhone ? `${phone.origin}${linkedAppPath}` : phone.origin;
};

const Alert = ({ children }: { children: string }) => (
  <p
    role="alert"
    className="fixed bottom-8 left-1/2 -translate-x-1/2 rounded-control bg-primary px-4 py-3 font-medium text-primary-foreground"
  >
    {children}
  </p>
);

const PageContent = ({ state }: { state: PageState }) => {
  const framesByOrigin = useRef<Record<string, HTMLIFrameElement | null>>({});

  const loadPhones = (urls: PhoneUrls) => {
    for (const [origin, url] of Object.entries(urls))
      framesByOrigin.current[origin]?.contentWindow?.location.replace(url);
  };

  const tapNotice = (origin: string, notice: Notice) => {
    const message: NoticeTapMessage = { tappedNotice: notice };
    framesByOrigin.current[origin]?.contentWindow?.postMessage(message, origin);
  };

  return (
    <div className="wide:h-dvh flex flex-col">
      <Toolbar state={state} onLoadPhones={loadPhones} />
      <main className="wide:grid-cols-2 wide:grid-rows-1 grid min-h-0 flex-1 items-center gap-6 p-4">
        {state.phones.map((phone, index) => (
          <div
            key={phone.origin}
            className="wide:h-full wide:justify-start wide:first:flex-row-reverse flex h-[85dvh] max-h-220 min-h-120 justify-center gap-4"
          >
            <PhoneFrame
              title={`Phone ${index + 1}`}
              initialUrl={getInitialUrl(phone, state.phones)}
              ref={(frame) => {
                framesByOrigin.current[phone.origin] = frame;
              }}
            />
            <div className="flex max-w-72 min-w-0 flex-1 flex-col gap-3">
              <LockScreen
                phone={phone}
                now={state.now}
                onTapNotice={(notice) => tapNotice(phone.origin, notice)}
              />
              <Mailbox
                items={phone.inbox}
                onOpenLink={(appPath) =>
                  loadPhones({ [phone.origin]: `${phone.origin}${appPath}` })
                }
              />
              <a
                href={phone.origin}
                target="_blank"
                className="flex items-center justify-center gap-1.5 py-1 text-xs text-muted-foreground hover:text-foreground"
              >
                <ExternalLink size={12} aria-hidden />
                Open this phone in its own tab
              </a>
            </div>
          </div>
        ))}
      </main>
    </div>
  );
};

export const Page = () => {
  const { data: state, isError } = usePageState();
  const hasLastControlFailed = useHasLastControlFailed();
  return (
    <>
      {state && <PageContent state={state} />}
      {isError && <Alert>The server isn't answering. Is npm run dev still running?</Alert>}
      {!isError && hasLastControlFailed && <Alert>That didn't work. Your terminal says why.</Alert>}
    </>
  );
};
