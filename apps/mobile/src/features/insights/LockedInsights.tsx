import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TabHeader } from '../../components/Header';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { Bar } from './Bar';

const ILLUSTRATION_FRACTIONS = [0.25, 0.5, 0.4, 0.7, 0.6, 1];
const ILLUSTRATION_HEIGHT = 96;

export function LockedInsights(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <TabHeader title={t`Insights`} />
      <ScrollBody>
        <Card style={styles.card}>
          <View aria-hidden style={styles.illustration}>
            {ILLUSTRATION_FRACTIONS.map((fraction) => (
              <View key={fraction} style={styles.column}>
                <Bar
                  fraction={fraction}
                  maxHeight={ILLUSTRATION_HEIGHT}
                  isHighlighted={fraction === 1}
                />
              </View>
            ))}
          </View>
          <View style={styles.text}>
            <Text role="heading" variant="heading">
              {t`See what comes back to you`}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {t`Insights are part of Pro, and cover everything you’ve logged so far.`}
            </Text>
          </View>
          <Button
            icon={Lock}
            label={t`Unlock Insights`}
            onPress={() => router.navigate('/paywall?feature=insights')}
          />
        </Card>
        <RowGroup>
          <Row
            icon={ChartColumn}
            label={t`Money recovered`}
            description={t`Month by month, in each currency`}
          />
          <Row
            icon={Handshake}
            label={t`Promises kept`}
            description={t`And how long things take to resolve`}
          />
          <Row
            icon={Hourglass}
            label={t`What’s still owed`}
            description={t`Sorted by how long you’ve waited`}
          />
          <Row icon={Share} label={t`Monthly recap`} description={t`A card to keep or share`} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  illustration: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
  text: { gap: SPACING.xs },
});
