import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns `getStageName(stage)`, which translates a default stage until it is renamed. */
export function useStageName() {
  const { t } = useTranslation();
  return useCallback(
    (stage) => (stage?.defaultKey ? t(`stages.${stage.defaultKey}`) : (stage?.name ?? '')),
    [t],
  );
}
