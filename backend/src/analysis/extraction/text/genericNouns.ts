import { getStem } from './nounPhrases.js';
import { createWordSet } from './phrases.js';
import { RELATIONS } from './vocabulary.js';

/** Nouns that occur in calls on any subject. */
const GENERIC_NOUNS = createWordSet(`
  thing stuff bit lot time day date hour minute moment second sec while year way name number phone call
  message voicemail question problem issue help idea chance look point reason rest end side kind sort
  couple few place people person guy man woman lady appointment booking reservation slot opening spot
  diary calendar book schedule system detail information address email pleasure shame pity worry rush
  fuss mess god goodness luck fault mind life world hand head half quarter top back front middle start
  other same best first latest earliest meantime usual plan option choice answer word note line matter
  deal mistake apology patience assistance request confirmation preference availability visit meeting
  relief trouble hurry case fact sense nightmare joke dear love mate star legend lifesaver ton go try
  pen area city text link list job work home price cost total spelling reminder chat favor favour past
  surname column table customer team following service type shop office fee file sign dot gap
  directions telephone neighborhood holiday weight ad crack dozen hundred thousand sake news notice
  reply size level enquiry inquiry occasion damage catch dollar pound quid cent
  foot metre meter mile inch kilo litre percent lad chap bloke fella gentleman folks load whole
  pair set piece timing heads welcome plenty surprise lunchtime chaos think read listen run
  struggle treat bottom corner weather noise grandson granddaughter grandchild cousin deadline
`);
const GENERIC_STEMS = new Set([...GENERIC_NOUNS, ...RELATIONS].map(getStem));

export function isGenericNoun(word: string): boolean {
  return GENERIC_STEMS.has(getStem(word));
}
