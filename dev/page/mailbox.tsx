import { Mail } from "react-feather";

import type { InboxItem } from "../pageContract";
import { Button } from "./button";

type OpenLinkProps = { onOpenLink: (appPath: string) => void };

const MailboxRow = ({ item, onOpenLink }: OpenLinkProps & { item: InboxItem }) => (
  <li className="px-4 py-3">
    <p className="font-medium">{item.title}</p>
    <p className="text-muted-foreground truncate text-xs">{item.detail}</p>
    {item.isUsable ? (
      <div className="mt-2 flex flex-wrap items-center justify-between gap-2">
        <span className="text-lg font-semibold tracking-wider tabular-nums select-all">
          {item.code}
        </span>
        <Button onClick={() => onOpenLink(item.appPath)}>Open link</Button>
      </div>
    ) : (
      <p className="text-muted-foreground text-xs">Used or expired</p>
    )}
  </li>
);

export const Mailbox = ({ items, onOpenLink }: OpenLinkProps & { items: InboxItem[] }) => (
  <section className="border-border bg-card flex min-h-0 flex-2 flex-col rounded-card border">
    <h2 className="border-border flex items-center gap-2 border-b px-4 py-3 font-semibold">
      <Mail size={15} aria-hidden />
      Mailbox
    </h2>
    {items.length === 0 ? (
      <p className="text-muted-foreground m-auto px-6 text-center text-balance">
        Sign-in e-mails and invites arrive here. Any address works.
      </p>
    ) : (
      <ul tabIndex={0} className="divide-border [scrollbar-width:thin] divide-y overflow-y-auto">
        {items.map((item) => (
          <MailboxRow key={item.appPath} item={item} onOpenLink={onOpenLink} />
        ))}
      </ul>
    )}
  </section>
);
