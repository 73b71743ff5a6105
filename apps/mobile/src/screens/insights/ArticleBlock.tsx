import type { TextBlock, TextSpan } from '@sft/contract';
import { clsx } from 'clsx';
import { Linking, Text as InheritingText, View } from 'react-native';
import { showToast, Text } from '@/components/ui';
import { useT } from '@/i18n';

const INDENT = 20;

function Span({ span: { text, bold, italic, code, href } }: { span: TextSpan }) {
  const t = useT();
  const open = (url: string) =>
    void Linking.openURL(url).catch(() => showToast(t('ui.loadFailed'), 'error'));
  return (
    <InheritingText
      role={href ? 'link' : undefined}
      onPress={href ? () => open(href) : undefined}
      className={clsx(
        bold && 'font-body-strong',
        italic && 'italic',
        code && 'bg-well',
        href && 'text-link underline',
      )}
    >
      {text}
    </InheritingText>
  );
}

export function ArticleBlock({ block: { kind, spans, marker, depth = 1 } }: { block: TextBlock }) {
  const words = spans.map((span, index) => <Span key={index} span={span} />);
  const prose = (
    <Text tone="ink-soft" className="shrink">
      {words}
    </Text>
  );
  switch (kind) {
    case 'heading':
      return (
        <Text variant="section" role="heading" className="pt-2">
          {words}
        </Text>
      );
    case 'quote':
      return <View className="border-l-2 border-brand pl-3">{prose}</View>;
    case 'item':
      return (
        <View className="flex-row gap-2" style={{ marginLeft: (depth - 1) * INDENT }}>
          <Text tone="ink-quiet" className="min-w-4 shrink-0">
            {marker}
          </Text>
          {prose}
        </View>
      );
    case 'rule':
      return <View className="h-px bg-rule" />;
    case 'paragraph':
      return prose;
  }
}
