import { Mail } from "react-feather";

import type { InboxItem } from "../pageContract";
import { Button } from "./button";

type OpenLinkProps = { onOpenLink: (appPath: string) => void };

const MailboxRow = ({ item, onOpenLink }: OpenLinkProps & { item: InboxItem }) => (
  <li className="px-4 py-3">
    <p className="font-medium">{item.title}</p>
    <p className="truncate text-xs text-muted-foreground">{item.detail}</p>
    {item.isUsable ? (
      <div className="mt-2 flex flex-wrap items-center justify-between gap-2">
        <span className="text-lg font-semibold tracking-wider tabular-nums select-all">
          {item.code}
        </span>
        <Button onClick={() => onOpenLink(item.appPath)}>Open link</Button>
      </div>
    ) : (
      <p className="text-xs text-muted-foreground">Used or expired</p>
    )}
  </li>
);

export const Mailbox = ({ items, onOpenLink }: OpenLinkProps & { items: InboxItem[] }) => (
  <section className="flex min-h-0 flex-2 flex-col rounded-card border border-border bg-card">
    <h2 className="flex items-center gap-2 border-b border-border px-4 py-3 font-semibold">
      <Mail size={15} aria-hidden />
      Mailbox
    </h2>
    {items.length === 0 ? (
      <p className="m-auto px-6 text-center text-balance text-muted-foreground">
        Sign-in e-mails and invites arrive here. Any address works.
      </p>
    ) : (
      <ul tabIndex={0} className="[scrollbar-width:thin] divide-y divide-border overflow-y-auto">
        {items.map((item) => (
          <MailboxRow key={item.appPath} item={item} onOpenLink={onOpenLink} />
        ))}
      </ul>
    )}
  </section>
);
