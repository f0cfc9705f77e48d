import { getPendingDecision, type Item, type PendingDecision } from '@iou/core';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useFormatter, useLanguage } from '../i18n/language';
import { useCommitAction } from '../state/useCommitAction';
import { useToday } from '../state/useLocalState';
import { TINTS, type Tint } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { buildDecisionPrompt, type DecisionChoice } from './decisionPrompts';

const MAX_VISIBLE_REPLY_COUNT = 3;

const APPEARANCES: Record<PendingDecision['type'], { icon: LucideIcon; tint: Tint }> = {
  done: { icon: CircleCheck, tint: 'primary' },
  more_time: { icon: CalendarClock, tint: 'warning' },
  reply: { icon: Reply, tint: 'neutral' },
};

function ReplyList({ replies }: Pick<PendingDecision, 'replies'>): ReactNode {
  const { t } = useLingui();
  const { isolateText } = useFormatter();
  const hiddenCount = replies.length - MAX_VISIBLE_REPLY_COUNT;
  return (
    <>
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t({
            message: plural(hiddenCount, {
              one: '# earlier reply is in the timeline',
              other: '# earlier replies are in the timeline',
            }),
          })}
        </Text>
      )}
      {replies.slice(-MAX_VISIBLE_REPLY_COUNT).map(({ id, payload }) => {
        const message = isolateText(payload.message);
        return <Text key={id} selectable>{t`“${message}”`}</Text>;
      })}
    </>
  );
}

interface ChoiceButtonProps {
  item: Item;
  choice: DecisionChoice;
  variant: 'primary' | 'surface';
}

function ChoiceButton({ item, choice, variant }: ChoiceButtonProps): ReactNode {
  const commitAction = useCommitAction();
  const { label, undoMessage, buildMutations } = choice;
  return (
    <Button
      label={label}
      variant={variant}
      style={styles.button}
      onPress={() => commitAction((context) => buildMutations(item, context), { undoMessage })}
    />
  );
}

interface LinkResponsePromptProps {
  item: Item;
  style?: StyleProp<ViewStyle>;
}

/** Asks the owner to decide on the item's unhandled link responses. Empty when there are none. */
export function LinkResponsePrompt({ item, style }: LinkResponsePromptProps): ReactNode {
  const language = useLanguage();
  const today = useToday();
  const decision = getPendingDecision(item);
  if (!decision) return null;

  const prompt = buildDecisionPrompt(item, decision, today, language);
  const { title, description, primaryChoice, secondaryChoice } = prompt;
  const { icon, tint } = APPEARANCES[decision.type];
  return (
    <Card aria-live="polite" background={TINTS[tint].background} style={[styles.card, style]}>
      <View style={styles.summary}>
        <Icon icon={icon} color={TINTS[tint].foreground} size={22} />
        <View style={styles.text}>
          <Text weight={700}>{title}</Text>
          {description !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          )}
          <ReplyList replies={decision.replies} />
        </View>
      </View>
      <View style={styles.buttons}>
        {secondaryChoice && <ChoiceButton item={item} choice={secondaryChoice} variant="surface" />}
        {primaryChoice && <ChoiceButton item={item} choice={primaryChoice} variant="primary" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.button },
  summary: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
