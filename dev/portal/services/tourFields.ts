import { words } from '../rows';

export const LIST_FIELDS = words(`
  addr1 addr2 areacode cat1 cat2 cat3 contentid contenttypeid createdtime firstimage firstimage2
  cpyrhtDivCd mapx mapy mlevel modifiedtime sigungucode tel title zipcode lDongRegnCd lDongSignguCd
  lclsSystm1 lclsSystm2 lclsSystm3
`);

export const FESTIVAL_FIELDS = [
  ...LIST_FIELDS,
  ...words('eventstartdate eventenddate progresstype festivaltype'),
];

export const COMMON_FIELDS = [...LIST_FIELDS, ...words('telname homepage overview')];

/** By content type: sight, cultural facility, festival, restaurant. */
export const INTRO_FIELDS: Record<string, string[]> = {
  12: words(`
    heritage1 heritage2 heritage3 infocenter opendate restdate expguide expagerange accomcount
    useseason usetime parking chkbabycarriage chkpet chkcreditcard
  `),
  14: words(`
    scale usefee discountinfo spendtime parkingfee infocenterculture accomcountculture
    usetimeculture restdateculture parkingculture chkbabycarriageculture chkpetculture
    chkcreditcardculture
  `),
  15: words(`
    sponsor1 sponsor1tel sponsor2 sponsor2tel eventenddate playtime eventplace eventhomepage
    agelimit bookingplace placeinfo subevent program eventstartdate usetimefestival
    discountinfofestival spendtimefestival festivalgrade progresstype festivaltype
  `),
  39: words(`
    seat kidsfacility firstmenu treatmenu smoking packing infocenterfood scalefood parkingfood
    opendatefood opentimefood restdatefood discountinfofood chkcreditcardfood reservationfood lcnsno
  `),
};

export const BARRIER_FREE_FIELDS = words(`
  contentid parking publictransport route ticketoffice promotion wheelchair exit elevator restroom
  auditorium room handicapetc braileblock helpdog guidehuman audioguide bigprint brailepromotion
  guidesystem blindhandicapetc signguide videoguide hearingroom hearinghandicapetc stroller
  lactationroom babysparechair infantsfamilyetc
`);
