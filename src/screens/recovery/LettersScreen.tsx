import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '@/components/artwork/Illustration';
import { LETTER_STYLES } from '@/components/recovery/letter/letterStyles';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LETTER_KINDS } from '@/domain/recovery/letter/fields';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRecords } from '@/hooks/records/useRecords';

export function LettersScreen(): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'letters' });
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const drafts = [...useRecords('letter')].sort((left, right) => right.createdAt - left.createdAt);
  return (
    <Screen title={t('title')}>
      {drafts.length === 0 ? (
        <View className="items-center gap-2 px-4">
          <Illustration name="letter" size={200} />
          <Text color="onSurfaceVariant" className="text-center">
            {t('intro')}
          </Text>
        </View>
      ) : (
        <ListGroup title={t('drafts')}>
          {drafts.map(({ id, kind, fields, createdAt }) => (
            <ListRow
              key={id}
              icon="document-text"
              tone={LETTER_STYLES[kind].tone}
              title={t(`kinds.${kind}.title`)}
              subtitle={[formatDate(createdAt, 'medium'), fields.institution?.trim()]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => navigation.navigate('Letter', { letterId: id })}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup title={t('newLetter')}>
        {LETTER_KINDS.map((kind) => (
          <ListRow
            key={kind}
            {...LETTER_STYLES[kind]}
            title={t(`kinds.${kind}.title`)}
            subtitle={t(`kinds.${kind}.hint`)}
            onPress={() => navigation.navigate('LetterForm', { kind })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
