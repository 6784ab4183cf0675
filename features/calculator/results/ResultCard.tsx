import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { applyOpacity } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { useIsWindowNarrow } from '@/components/use-is-window-narrow';
import { useIsWindowShort } from '@/components/use-is-window-short';
import { COLOR_ON_GRADIENT, COLORS, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useGate } from '@/features/entitlement/use-gate';
import { getFeatureName } from '@/features/paywall/paywall-text';
import type { GatedAction } from '@/lib/entitlement/gates';
import type { Report } from '@/lib/reports/report';

import type { InvalidOutcome, Outcome } from '../build-outcome';
import { useCopyResult } from './use-copy-result';

/** Longer stats are set smaller, so that three fit on a line. */
const LARGE_STAT_MAX_LENGTH = 7;
const MIN_HEADLINE_SIZE = 21;
const MAX_HEADLINE_SIZE = 28;
/** At large text, a length such as `123′ 10 15/16″` still fits a line. */
const MAX_SCALED_HEADLINE_SIZE = 38;
const AVERAGE_CHARACTER_WIDTH_EM = 0.53;
/** The screen's and the card's padding, on both sides. */
const HEADLINE_INSET = 4 * SPACING.lg;

/** The largest size at which `headline` keeps to one line. */
function getHeadlineSize(headline: string, windowWidth: number): number {
  const fittedSize = (windowWidth - HEADLINE_INSET) / (headline.length * AVERAGE_CHARACTER_WIDTH_EM);
  return Math.max(MIN_HEADLINE_SIZE, Math.min(MAX_HEADLINE_SIZE, Math.floor(fittedSize)));
}

function Heading({ caption, headline }: Pick<Report, 'caption' | 'headline'>): ReactElement {
  const fontSize = getHeadlineSize(headline, useWindowDimensions().width);
  return (
    <>
      <Text variant="label" tone="onGradient">
        {caption}
      </Text>
      <Text
        variant="display"
        tone="onGradient"
        maxFontSizeMultiplier={MAX_SCALED_HEADLINE_SIZE / fontSize}
        style={{ fontSize, lineHeight: fontSize + 6 }}
      >
        {headline}
      </Text>
    </>
  );
}

/** An answer with its stats and notices. */
export function SolvedCard({ report }: { report: Omit<Report, 'tables'> }): ReactElement {
  const copyResult = useCopyResult();
  const isShort = useIsWindowShort();
  const isCompact =
    useIsWindowNarrow() || report.stats.some(({ value }) => value.length > LARGE_STAT_MAX_LENGTH);
  return (
    <>
      <GradientCard style={isShort && styles.tightCard}>
        <Touchable accessibilityHint="Copies the result" onPress={() => copyResult(report.headline)}>
          <Heading {...report} />
        </Touchable>
        {report.stats.length > 0 && (
          <View style={[styles.stats, isShort && styles.tightStats]}>
            {report.stats.map(({ label, value }) => (
              <Touchable
                key={label}
                aria-label={`${label}: ${value}`}
                accessibilityHint="Copies the result"
                onPress={() => copyResult(value)}
                style={[styles.stat, isCompact && styles.compactStat, isShort && styles.tightStat]}
              >
                <Text variant={isCompact ? 'heading' : 'value'} tone="onGradient">
                  {value}
                </Text>
                <Text variant="label" tone="onGradient" style={isCompact && styles.compactLabel}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </GradientCard>
      {report.notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
    </>
  );
}

function InvalidCard({
  caption = 'No result',
  title,
  message,
  isFieldError,
  partialHeadline,
}: InvalidOutcome): ReactElement {
  return (
    <GradientCard>
      <Heading caption={partialHeadline ? 'So far' : caption} headline={partialHeadline ?? title} />
      <Text tone="onGradient">{isFieldError ? 'A measurement is missing or out of range.' : message}</Text>
    </GradientCard>
  );
}

function LockedCard({ gatedAction }: { gatedAction: GatedAction }): ReactElement {
  const { requireAccess } = useGate();
  return (
    <GradientCard>
      <Heading caption="Storypole Pro" headline="This needs Pro" />
      <Text tone="onGradient">
        {`Pro unlocks ${getFeatureName(gatedAction)}. Change the inputs, or Reset, to carry on for free.`}
      </Text>
      <Button
        label="See Pro"
        variant="onGradient"
        isLocked
        onPress={() => requireAccess(gatedAction)}
        style={styles.action}
      />
    </GradientCard>
  );
}

/** The answer with its stats and notices, or why there is none. */
export function ResultCard({ outcome }: { outcome: Outcome<unknown, unknown> }): ReactElement {
  switch (outcome.status) {
    case 'solved':
      return <SolvedCard report={outcome.report} />;
    case 'invalid':
      return <InvalidCard {...outcome} />;
    case 'locked':
      return <LockedCard gatedAction={outcome.gatedAction} />;
  }
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  stat: {
    flexGrow: 1,
    minWidth: '29%',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: applyOpacity(COLOR_ON_GRADIENT, 0.2),
    backgroundColor: applyOpacity(COLORS.dark.background, 0.22),
  },
  compactStat: { minWidth: TOUCH_TARGET, paddingHorizontal: 7 },
  tightCard: { gap: 0, paddingVertical: 10 },
  tightStats: { marginTop: 2 },
  tightStat: { gap: 0, justifyContent: 'center', paddingVertical: 3 },
  compactLabel: { letterSpacing: 0 },
  action: { marginTop: SPACING.sm },
});
