import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isApiError } from '@/apis/errors';
import {
  Banner,
  Button,
  DetailHeader,
  Footer,
  RingedIllustration,
  Row,
  RowGroup,
  Screen,
  Text,
} from '@/components/core';
import { spacing } from '@/constants';
import { getErrorMessage } from '@/lib/errorMessages';

interface FileStepProps {
  error: Error | null;
  isLoading: boolean;
  onChooseFile: () => void;
}

export function FileStep({ error, isLoading, onChooseFile }: FileStepProps): ReactElement {
  const { t } = useTranslation('catalogueImport');
  return (
    <Screen
      glow
      header={<DetailHeader title={t('title')} subtitle={t('step', { number: 1 })} />}
      footer={
        <Footer caption={t('file.limits')}>
          <Button
            icon="folder-open"
            label={t('file.choose')}
            loading={isLoading}
            onPress={onChooseFile}
          />
        </Footer>
      }
    >
      {error ? (
        <Banner
          icon="error-outline"
          tone="danger"
          title={t('file.failed')}
          message={
            isApiError(error, 'malformed_csv')
              ? t('file.malformedRow', { rowNumber: error.details.rowNumber })
              : getErrorMessage(error)
          }
        />
      ) : (
        <View style={styles.hero}>
          <RingedIllustration name="receipt" tone="action" />
          <Text role="heading" variant="heading" align="center">
            {t('file.headline')}
          </Text>
        </View>
      )}
      <RowGroup>
        <Row icon="point-of-sale" label={t('file.export')} description={t('file.exportHint')} />
        <Row icon="fact-check" label={t('file.check')} description={t('file.checkHint')} />
        <Row icon="sync" label={t('file.repeat')} description={t('file.repeatHint')} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
});
