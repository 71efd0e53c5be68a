const DEFAULT_NUMBER = '112';

// The general or police number, where people know another than 112 or 112 does not connect.
const REGIONS_BY_NUMBER: Record<string, string> = {
  '000': 'AU CC CX PG',
  '02': 'TM UZ',
  '15': 'PK',
  '17': 'BF DJ GF GP KM MF ML MR NC NE PF PM SN TD WF',
  '18': 'BL',
  '19': 'EH MA',
  '100': 'IL NP PS',
  '102': 'AM KG MN',
  '104': 'IQ',
  '105': 'PE',
  '106': 'CU',
  '110': 'BO CN GT IR JP TW',
  '111': 'CI NZ',
  '113': 'CD SM VN',
  '114': 'HT',
  '115': 'SR',
  '117': 'CF CG CM GM GW KH MG TG',
  '118': 'NI',
  '119': 'AF JM LK MV MZ',
  '122': 'BA EG',
  '123': 'CO',
  '132': 'CV',
  '133': 'CL',
  '190': 'BR',
  '191': 'GH LA TH',
  '192': 'KI',
  '193': 'LY',
  '194': 'YE',
  '197': 'TN',
  '199': 'HN MM NG',
  '211': 'BB',
  '888': 'SO',
  '911':
    'AG AI AR AS AW BM BS BZ CA CR DM DO EC ET FJ FM GD GU GY JO KN KY LC LR MH MP MS MX NF PA PH PR PW PY SV TC TO TV US UY VC VE VG VI WS',
  '919': 'SX',
  '993': 'BN',
  '997': 'MW',
  '999': 'AE BD BH CK FK GB GG HK IM JE KE MO MU MY NU QA SB SC SD SG SH SL SS SZ TT UG ZW',
  '1730': 'GA',
  '9999': 'OM',
  '10111': 'NA ZA',
};

export function emergencyNumberFor(region: string | null): string {
  const entry = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) =>
    regions.split(' ').includes(region?.toUpperCase() ?? ''),
  );
  return entry?.[0] ?? DEFAULT_NUMBER;
}
