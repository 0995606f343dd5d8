// The supplications in the Latin scheme of the Quran's words. Each comma is a pause.
import type { SupplicationId } from './supplications';

export const TRANSLITERATIONS: Record<SupplicationId, string> = {
  morningDominion:
    'aṣbaḥnā waʾaṣbaḥa l-mulku lillāh, wal-ḥamdu lillāh, lā ilāha illa llāhu waḥdahū lā sharīka lah, lahu l-mulku walahu l-ḥamdu wahuwa ʿalā kulli shayʾin qadīr, rabbi asʾaluka khayra mā fī hādha l-yawmi wakhayra mā baʿdah, waʾaʿūdhu bika min sharri mā fī hādha l-yawmi washarri mā baʿdah, rabbi aʿūdhu bika mina l-kasali wasūʾi l-kibar, rabbi aʿūdhu bika min ʿadhābin fi n-nāri waʿadhābin fi l-qabr',
  eveningDominion:
    'amsaynā waʾamsa l-mulku lillāh, wal-ḥamdu lillāh, lā ilāha illa llāhu waḥdahū lā sharīka lah, lahu l-mulku walahu l-ḥamdu wahuwa ʿalā kulli shayʾin qadīr, rabbi asʾaluka khayra mā fī hādhihi l-laylati wakhayra mā baʿdahā, waʾaʿūdhu bika min sharri mā fī hādhihi l-laylati washarri mā baʿdahā, rabbi aʿūdhu bika mina l-kasali wasūʾi l-kibar, rabbi aʿūdhu bika min ʿadhābin fi n-nāri waʿadhābin fi l-qabr',
  morningReliance:
    'allāhumma bika aṣbaḥnā, wabika amsaynā, wabika naḥyā, wabika namūt, waʾilayka n-nushūr',
  eveningReliance:
    'allāhumma bika amsaynā, wabika aṣbaḥnā, wabika naḥyā, wabika namūt, waʾilayka l-maṣīr',
  forgiveness:
    'allāhumma anta rabbī lā ilāha illā ant, khalaqtanī waʾanā ʿabduk, waʾanā ʿalā ʿahdika wawaʿdika ma staṭaʿt, aʿūdhu bika min sharri mā ṣanaʿt, abūʾu laka biniʿmatika ʿalayy, waʾabūʾu bidhanbī faghfir lī faʾinnahū lā yaghfiru dh-dhunūba illā ant',
  wellbeing:
    'allāhumma innī asʾaluka l-ʿafwa wal-ʿāfiyata fi d-dunyā wal-ʾākhirah, allāhumma innī asʾaluka l-ʿafwa wal-ʿāfiyata fī dīnī wadunyāya waʾahlī wamālī, allāhumma stur ʿawrātī, waʾāmin rawʿātī, allāhumma ḥfaẓnī min bayni yadayy, wamin khalfī, waʿan yamīnī, waʿan shimālī, wamin fawqī, waʾaʿūdhu biʿaẓamatika an ughtāla min taḥtī',
  protection:
    'bismi llāhi lladhī lā yaḍurru maʿa smihī shayʾun fi l-ʾarḍi walā fi s-samāʾi wahuwa s-samīʿu l-ʿalīm',
  contentment:
    'raḍītu billāhi rabbā, wabil-ʾislāmi dīnā, wabimuḥammadin ṣalla llāhu ʿalayhi wasallama nabiyyā',
  mercy:
    'yā ḥayyu yā qayyūmu biraḥmatika astaghīth, aṣliḥ lī shaʾniya kullah, walā takilnī ilā nafsī ṭarfata ʿayn',
  praise: 'subḥāna llāhi wabiḥamdih',
  abundantPraise:
    'subḥāna llāhi wabiḥamdih, ʿadada khalqih, wariḍā nafsih, wazinata ʿarshih, wamidāda kalimātih',
  refuge: 'aʿūdhu bikalimāti llāhi t-tāmmāti min sharri mā khalaq',
};
