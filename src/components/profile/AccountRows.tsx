import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, ConfirmSheet, Row, RowGroup, Text } from '@/components/core';
import { colors } from '@/constants';
import { useShareDataExport } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { getLanguage } from '@/locales/i18n';
import { useSessionStore } from '@/store/session';

import { LanguageSheet } from './LanguageSheet';

/** The rows that every role has. */
export function AccountRows(): ReactElement {
  const { t } = useTranslation('account');
  const role = useSessionStore((state) => state.session?.role ?? 'customer');
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut' | null>(null);
  const shareDataExport = useShareDataExport();
  const signOut = useSignOut();

  return (
    <>
      <RowGroup title={t('groups.account')}>
        <Row
          icon="person"
          label={t('details.title')}
          onPress={() => router.navigate('/account/details')}
        />
        <Row
          icon="lock"
          label={t('password.title')}
          onPress={() => router.navigate('/account/password')}
        />
        <Row
          icon="translate"
          label={t('language.title')}
          value={t(`language.names.${getLanguage()}`)}
          onPress={() => setOpenSheet('language')}
        />
      </RowGroup>
      <RowGroup title={t('groups.privacy')}>
        <Row
          icon="file-download"
          label={t('export.title')}
          description={t('export.description')}
          disabled={shareDataExport.isPending}
          trailing={
            shareDataExport.isPending ? <ActivityIndicator aria-hidden color={colors.text} /> : null
          }
          onPress={() => shareDataExport.mutate()}
        />
        <Row
          icon="delete-outline"
          tone="danger"
          label={t('deletion.title')}
          onPress={() => router.navigate('/account/delete')}
        />
      </RowGroup>
      <Button
        label={t('signOut.action')}
        icon="logout"
        variant="secondary"
        onPress={() => setOpenSheet('signOut')}
      />
      <Text variant="small" color="muted" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
      <LanguageSheet visible={openSheet === 'language'} onClose={() => setOpenSheet(null)} />
      <ConfirmSheet
        visible={openSheet === 'signOut'}
        onClose={() => setOpenSheet(null)}
        title={t('signOut.title')}
        message={t(`signOut.messages.${role}`)}
        confirmLabel={t('signOut.action')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
