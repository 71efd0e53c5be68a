import { initialsOf } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Badges } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Disc } from '../../../components/ui/Disc';
import { LinkRow } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import type { Contact } from '../../../store/contacts/selectors';
import { useShowOnMap } from '../../map/viewModel/useShowOnMap';
import { useSharingWords } from '../viewModel/useSharingWords';

interface Props {
  readonly contact: Contact;
  readonly canShare: boolean;
  readonly onOpen: () => void;
  readonly onShare: () => void;
  readonly onStop: () => void;
}

export function ContactCard({ contact, canShare, onOpen, onShare, onStop }: Props): ReactElement {
  const { t } = useTranslation();
  const { nickname: name, myShare } = contact;
  const words = useSharingWords(contact);
  const showOnMap = useShowOnMap(contact);
  const isPending = contact.state === 'pending';
  return (
    <Card>
      <LinkRow
        lead={<Disc initials={initialsOf(name)} size={50} />}
        title={name}
        detail={isPending ? t('contacts.pending') : words.lastFix}
        onPress={onOpen}
      />
      {contact.isRenewing && <Text variant="detail">{t('contacts.renewing')}</Text>}
      {(!isPending || myShare) && (
        <>
          <Badges>
            <Badge icon="north-east" active={myShare !== null} text={words.mine} />
            <Badge icon="south-west" active={words.isTheirsOn} text={words.theirs} />
          </Badges>
          {myShare && <Text variant="detail">{words.lastSent}</Text>}
          {showOnMap && (
            <Button
              compact
              icon="map"
              label={t('contact.showOnMap')}
              aria-label={`${t('contact.showOnMap')}, ${name}`}
              onPress={showOnMap}
            />
          )}
          {myShare ? (
            <Button
              compact
              variant="outline"
              icon="stop"
              label={t('contacts.stop')}
              aria-label={t('contacts.stopWith', { name })}
              onPress={onStop}
            />
          ) : (
            <Button
              compact
              variant="outline"
              icon="share-location"
              label={t('contacts.share')}
              aria-label={t('contacts.shareWith', { name })}
              disabled={!canShare}
              onPress={onShare}
            />
          )}
        </>
      )}
    </Card>
  );
}
