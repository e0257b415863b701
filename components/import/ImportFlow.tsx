import { type ReactNode, useState } from 'react';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ParseOptions } from '@/lib/import/types';
import type { ImportInput } from '@/services/use-cases/preview-import';

import { type ImportResult, ImportResultPage } from './ImportResultPage';
import { ImportSourcePage } from './ImportSourcePage';
import { ImportSteps } from './ImportSteps';

type Props = { initialDeckId: string | undefined };

/** Source, preview and result share one route, because a file cannot travel in a URL. */
export function ImportFlow({ initialDeckId }: Props): ReactNode {
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<ImportInput | null>(null);
  const [options, setOptions] = useState<ParseOptions>({});
  const [result, setResult] = useState<ImportResult | null>(null);
  useDiscardGuard(pastedText.trim() !== '');

  function handleSource(newSource: ImportInput): void {
    setOptions({});
    setSource(newSource);
  }

  function handleImported(newResult: ImportResult): void {
    setPastedText('');
    setResult(newResult);
  }

  if (result) return <ImportResultPage result={result} onImportMore={() => setResult(null)} />;
  if (source === null) {
    return (
      <ImportSourcePage text={pastedText} onChangeText={setPastedText} onSubmit={handleSource} />
    );
  }
  return (
    <ImportSteps
      source={source}
      initialDeckId={initialDeckId}
      options={options}
      onChangeOptions={setOptions}
      onImported={handleImported}
      onBack={() => setSource(null)}
    />
  );
}
