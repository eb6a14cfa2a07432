import type { ReactNode } from 'react';
import { useParams } from 'react-router-dom';
import { listingTitle } from '../../../../contract/explore/types.ts';
import { listingPath } from '../../../../contract/explore.ts';
import { formatPosition } from '../../../../contract/geo.ts';
import { currentVoice, t } from '../../../../contract/language/words.ts';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { useRegion } from '../../regions/index.ts';
import { Missing } from '../Missing.tsx';
import { useCatalogue, useRegionOf } from '../queries.ts';
import './listing.css';

/** Written by a language model, and not checked by native speakers. */
// untranslated: these are in the driver’s language, whatever the traveller’s is
const REQUESTS: Record<string, string> = {
  ar: 'من فضلك خذني إلى هذا المكان',
  cs: 'Odvezte mě prosím sem',
  de: 'Bitte bringen Sie mich zu dieser Adresse',
  el: 'Παρακαλώ, πηγαίνετέ με εδώ',
  en: 'Please take me here',
  es: 'Por favor, lléveme a este lugar',
  fr: 'Conduisez-moi ici, s’il vous plaît',
  id: 'Tolong antar saya ke sini',
  it: 'Per favore, mi porti qui',
  ja: 'ここまでお願いします',
  ko: '여기로 가 주세요',
  nl: 'Wilt u mij hierheen brengen?',
  pl: 'Proszę mnie zawieźć pod ten adres',
  pt: 'Por favor, leve-me a este local',
  ru: 'Отвезите меня, пожалуйста, сюда',
  th: 'กรุณาพาไปที่นี่',
  tr: 'Lütfen beni buraya götürün',
  vi: 'Làm ơn đưa tôi đến đây',
  zh: '请带我去这里',
};

/** Large enough to read from the front seat. */
export default function DriverScreen(): ReactNode {
  const { id = '' } = useParams();
  const { regionId } = useRegionOf(id);
  const region = useRegion(regionId);
  const listing = useCatalogue(regionId).data?.listing(id);
  if (!listing || !region) return <Missing id={id} what="place" />;
  const { language } = new Intl.Locale('und', { region: region.countryCode }).maximize();
  const spoken = language in REQUESTS ? language : 'en';
  return (
    <Screen title={t('Show a driver')} back={listingPath(id)} fill>
      <div className="driver-card">
        <div>
          <p className="driver-request" lang={spoken} dir="auto">
            {REQUESTS[spoken]}
          </p>
          {spoken !== currentVoice().language && <p className="soft">{t('Please take me here')}</p>}
        </div>
        <div className="stack" lang={language}>
          <h2 dir="auto">{listingTitle(listing)}</h2>
          <p className="driver-address" dir="auto">
            {listing.address}
          </p>
        </div>
        <p dir="ltr">
          {listing.phone && <span className="driver-phone">{listing.phone}</span>}
          {formatPosition(listing)}
        </p>
      </div>
    </Screen>
  );
}
