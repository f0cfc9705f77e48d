import { NUDGE_TONES, type NudgeTone } from '@iou/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';

interface TonePickerProps {
  tone: NudgeTone;
  onChange: (tone: NudgeTone) => unknown;
}

export function TonePicker({ tone, onChange }: TonePickerProps): ReactNode {
  const { t } = useLingui();
  const labels: Record<NudgeTone, string> = {
    friendly: t`Friendly`,
    polite: t`Polite`,
    professional: t`Professional`,
    firm: t({ message: 'Firm', context: 'tone of a message' }),
  };
  const options = NUDGE_TONES.map((value) => ({ value, label: labels[value] }));
  return <SegmentedControl label={t`Tone`} options={options} value={tone} onChange={onChange} />;
}
