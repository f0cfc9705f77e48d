import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../apps/mobile/src/components/Button';
import { Card } from '../../../apps/mobile/src/components/Card';
import { Text } from '../../../apps/mobile/src/components/Text';
import { useColors } from '../../../apps/mobile/src/theme/useTheme';
import type { FakeOverlays } from './fakeOverlays';

const TOAST_DURATION_MS = 3000;

export function FakeOverlayHost({ overlays }: { overlays: FakeOverlays }): ReactNode {
  const colors = useColors();
  const { toast, dialog } = useStore(overlays.state);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => overlays.state.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, overlays]);

  return (
    <>
      {toast && (
        <Card
          role="status"
          background={toast.isError ? 'dangerMuted' : 'primaryMuted'}
          style={styles.toast}
        >
          <Text variant="label" color={toast.isError ? 'danger' : 'primary'} align="center">
            {toast.message}
          </Text>
        </Card>
      )}
      {dialog && (
        <Modal transparent aria-label={dialog.title}>
          <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
            <Card style={styles.dialog}>
              <Text variant="strong" align="center">
                {dialog.title}
              </Text>
              {dialog.message !== undefined && (
                <Text variant="secondary" color="textSecondary" align="center">
                  {dialog.message}
                </Text>
              )}
              {dialog.choices.map(({ label, value, isDestructive }) => (
                <Button
                  key={label}
                  label={label}
                  variant={isDestructive ? 'danger' : 'muted'}
                  onPress={value}
                />
              ))}
            </Card>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingVertical: 10,
    pointerEvents: 'none',
  },
  scrim: { flex: 1, justifyContent: 'center', padding: 40 },
  dialog: { gap: 10 },
});
