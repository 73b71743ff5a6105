import type { Icon } from '@phosphor-icons/react';

export function EmptyState({
  icon: Glyph,
  title,
  message,
}: {
  icon: Icon;
  title: string;
  message: string;
}) {
  return (
    <div className="m-auto flex max-w-sm flex-col items-center px-6 py-16 text-center">
      <div className="mb-4 rounded-pill bg-well p-5 text-brand">
        <Glyph aria-hidden size={36} weight="duotone" />
      </div>
      <p className="font-body-medium text-section">{title}</p>
      <p className="text-ink-quiet">{message}</p>
    </div>
  );
}
