import { clsx } from 'clsx';
import type { Ref } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useAnnouncement } from './use-announcement';

const variants = {
  title: 'font-body-strong text-title',
  'sheet-title': 'font-body-strong text-sheet-title',
  section: 'font-body-medium text-section',
  row: 'font-body-medium text-row',
  prose: 'font-body text-prose',
  note: 'font-body text-note',
  label: 'font-body-medium text-note',
  fine: 'font-body text-fine',
  tag: 'font-body-medium text-fine',
};

export const toneClasses = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  'ink-quiet': 'text-ink-quiet',
  'on-action': 'text-on-action',
  'brand-ink': 'text-brand-ink',
  gain: 'text-gain',
  loss: 'text-loss',
  caution: 'text-caution',
  link: 'text-link',
};

export type Tone = keyof typeof toneClasses;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  ref?: Ref<NativeText>;
}

/** React Native reads `aria-live` on a view, and ignores it on text. */
function LiveText(props: NativeTextProps) {
  useAnnouncement(typeof props.children === 'string' ? props.children : undefined);
  return <NativeText accessibilityLiveRegion="polite" {...props} />;
}

export function Text({ variant = 'prose', tone = 'ink', className, ...rest }: TextProps) {
  const isTitle = variant === 'title' || variant === 'sheet-title';
  const Words = rest['aria-live'] && Platform.OS !== 'web' ? LiveText : NativeText;
  return (
    <Words
      role={isTitle ? 'heading' : undefined}
      maxFontSizeMultiplier={isTitle ? 1.3 : 2}
      className={clsx(variants[variant], toneClasses[tone], className)}
      {...rest}
    />
  );
}
