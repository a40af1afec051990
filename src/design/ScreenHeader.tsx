import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { strings } from '@/i18n/strings';
import { IconButton } from './Button';
import { ChevronLeftIcon, XIcon } from './icons';
import { Cell, Column, Row } from './layout';
import { Text } from './Text';
import { MIN_TARGET_SIZE, spacing } from './tokens';

export interface ScreenHeaderProps {
  readonly title: string;
  readonly overline?: string;
  readonly subtitle?: string;
  /** "close" for a modal screen, "back" for a pushed one. */
  readonly exit?: 'close' | 'back';
  /** Draws the header in white on the blue gradient. */
  readonly hasGradient?: boolean;
}

/** Returns to the previous screen, or to Home if a link opened this one. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, overline, subtitle, exit, hasGradient }: ScreenHeaderProps) {
  const secondaryColor = hasGradient ? 'onHeader' : 'secondaryText';
  return (
    <Column gap="xs" style={styles.header}>
      <Row gap="md" style={styles.titleRow}>
        {exit === 'back' && (
          <IconButton icon={ChevronLeftIcon} label={strings.common.back} onPress={closeScreen} />
        )}
        <Cell>
          {overline !== undefined && <Text color={secondaryColor}>{overline}</Text>}
          <Text
            variant="title"
            role="heading"
            color={hasGradient ? 'onHeader' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        </Cell>
        {exit === 'close' && (
          <IconButton icon={XIcon} label={strings.common.close} onPress={closeScreen} />
        )}
      </Row>
      {subtitle !== undefined && <Text color={secondaryColor}>{subtitle}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs },
  titleRow: { minHeight: MIN_TARGET_SIZE },
});
