import { MAX_OFFSET_M, MAX_OTHER_REGIONS } from '@cwm/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Badges } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Row';
import { Screen } from '../../../components/ui/Screen';
import { describeDistance } from '../../../locales/describe';
import { useAppNavigation } from '../../../navigation/routes';
import { usePrivacyFacts } from '../viewModel/usePrivacyFacts';
import { FactCard } from './FactCard';
import { Squares } from './Squares';

const SIZES_M = { region: 10_000, cell: 250, move: 1000 };
const shortened = (code: string): string => `${code.slice(0, 12)}…`;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const facts = usePrivacyFacts();
  const { regions, cells, deviceHash, channelIds, pushToken, sharingWith } = facts;
  const toServer = t('privacy.sentTo', { host: facts.serverHost });
  const region = describeDistance(SIZES_M.region);
  const cell = describeDistance(SIZES_M.cell);
  const move = describeDistance(SIZES_M.move);
  const offset = describeDistance(MAX_OFFSET_M, Math.ceil);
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
      <FactCard
        icon="grid-view"
        title={t('privacy.areas.title')}
        detail={toServer}
        facts={[
          t('privacy.areas.squares', { region }),
          t('privacy.areas.since'),
          t('privacy.areas.rhythm', { move }),
        ]}
        picture={regions && <Squares layout={regions} caption={t('privacy.areas.picture')} />}
      />
      <FactCard
        icon="campaign"
        title={t('privacy.report.title')}
        detail={toServer}
        facts={[t('privacy.report.square', { cell }), t('privacy.report.code'), t('privacy.report.public')]}
        picture={cells && <Squares layout={cells} caption={t('privacy.report.picture')} />}
      >
        <Badges>
          <Badge
            icon="tag"
            text={
              deviceHash === null
                ? t('privacy.report.noCode')
                : t('privacy.report.codeNow', { code: shortened(deviceHash) })
            }
          />
        </Badges>
      </FactCard>
      <FactCard
        icon="people"
        title={t('privacy.contacts.title')}
        detail={toServer}
        facts={[t('privacy.contacts.code'), t('privacy.contacts.token'), t('privacy.contacts.envelope')]}
      >
        <Badges>
          {channelIds.length === 0 && <Badge icon="link-off" text={t('privacy.contacts.none')} />}
          {channelIds.map((code) => (
            <Badge key={code} icon="link" text={t('privacy.contacts.codeNow', { code: shortened(code) })} />
          ))}
          {pushToken !== null && (
            <Badge icon="tag" text={t('privacy.contacts.tokenNow', { code: shortened(pushToken) })} />
          )}
        </Badges>
      </FactCard>
      <FactCard
        icon="lock"
        title={t('privacy.sealed.title')}
        detail={t('privacy.sealed.who')}
        facts={[
          t('privacy.sealed.position', { offset }),
          t('privacy.sealed.entries'),
          t('privacy.sealed.pairing'),
        ]}
      >
        <Badges>
          <Badge
            icon="share-location"
            text={
              sharingWith.length > 0
                ? t('privacy.sealed.shareOn', { names: sharingWith.join(', ') })
                : t('contacts.mineOff')
            }
          />
        </Badges>
      </FactCard>
      <FactCard
        icon="map"
        title={t('privacy.streets.title')}
        detail={t('privacy.sentTo', { host: facts.tileHost })}
        facts={
          facts.streetsShowView
            ? [t('privacy.streets.viewed')]
            : [t('privacy.streets.regions', { region }), t('privacy.streets.moved')]
        }
      />
      <FactCard
        icon="public"
        title={t('privacy.always.title')}
        detail={t('privacy.always.who')}
        facts={[t('privacy.always.address'), t('privacy.always.number'), t('privacy.always.vendor')]}
      />
      <FactCard
        icon="smartphone"
        title={t('privacy.kept.title')}
        detail={t(facts.isBrowser ? 'privacy.kept.inBrowser' : 'privacy.kept.onPhone')}
        facts={[
          t('privacy.kept.settings'),
          t('privacy.kept.map'),
          t(facts.streetsShowView ? 'privacy.kept.viewedStreets' : 'privacy.kept.streets', {
            others: MAX_OTHER_REGIONS,
          }),
          t('privacy.kept.alerts'),
          t('privacy.kept.times'),
          t('privacy.kept.failures', { most: facts.mostFailures }),
          t('privacy.kept.reports'),
          t('privacy.kept.contacts'),
          t('privacy.kept.reset'),
        ]}
      />
    </Screen>
  );
}
