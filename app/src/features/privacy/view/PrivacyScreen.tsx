import { MAX_OFFSET_M } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Badges } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { describeDistance } from '../../../locales/describe';
import { useAppNavigation } from '../../../navigation/routes';
import { usePrivacyFacts } from '../viewModel/usePrivacyFacts';

const HASH_DIGITS_SHOWN = 12;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { serverHost, tileHost, tileIds, cellId, deviceHash, smallestImageM, sharingWith } =
    usePrivacyFacts();
  return (
    <Screen
      icon="privacy-tip"
      title={t('privacy.title')}
      subtitle={t('privacy.subtitle')}
      onBack={navigation.goBack}
    >
      <Card>
        <Row lead="my-location" title={t('privacy.position.title')} detail={t('privacy.position.text')} />
      </Card>
      <Card>
        <Row
          lead="grid-view"
          title={t('privacy.region.title')}
          detail={t('privacy.region.text', { host: serverHost })}
        />
        <Badges>
          {(tileIds.length > 0 ? tileIds : [t('privacy.region.none')]).map((text) => (
            <Badge key={text} icon="crop-square" text={text} />
          ))}
        </Badges>
      </Card>
      <Card>
        <Row lead="campaign" title={t('privacy.report.title')} detail={t('privacy.report.text')} />
        <Badges>
          <Badge
            icon="crop-square"
            text={cellId ? t('privacy.report.cell', { cellId }) : t('privacy.report.noCell')}
          />
          {deviceHash !== null && (
            <Badge
              icon="tag"
              text={t('privacy.report.code', { code: deviceHash.slice(0, HASH_DIGITS_SHOWN) })}
            />
          )}
        </Badges>
      </Card>
      <Card>
        <Row
          lead="lock"
          title={t('privacy.contacts.title')}
          detail={t('privacy.contacts.text', { distance: describeDistance(MAX_OFFSET_M) })}
        />
        <Badges>
          <Badge
            icon="people"
            text={
              sharingWith.length > 0
                ? t('contacts.sharingWith', { names: sharingWith.join(', ') })
                : t('contacts.mineOff')
            }
          />
        </Badges>
      </Card>
      <Card>
        <Row
          lead="map"
          title={t('privacy.tiles.title')}
          detail={t('privacy.tiles.text', { host: tileHost, distance: describeDistance(smallestImageM) })}
        />
        <Row lead="public" title={t('privacy.address.title')} detail={t('privacy.address.text')} />
      </Card>
    </Screen>
  );
}
