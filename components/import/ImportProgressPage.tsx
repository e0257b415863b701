import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';

import { ImportStepPage } from './ImportStepPage';

type Props = { title: string; progress: number; onCancel: () => void };

export function ImportProgressPage({ title, progress, onCancel }: Props): ReactNode {
  return (
    <ImportStepPage title="Import cards" onBack={onCancel}>
      <EmptyState icon={Layers} title={title} message="Nothing is saved until it’s finished.">
        <ProgressBar progress={progress} label={title} />
        <AppText aria-hidden variant="caption" color="textSecondary" isCentered isTabular>
          {`${Math.round(progress * 100)}%`}
        </AppText>
        {/* Not in the footer, where the second tap of a double tap on Import would land. */}
        <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
      </EmptyState>
    </ImportStepPage>
  );
}
