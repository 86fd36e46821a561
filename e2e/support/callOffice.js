const {
  answerCall,
  dialNumber,
  openTonePhones,
  placeCustomerCall,
} = require('./callActions');
const {expectToHear} = require('./callAudio');
const {createOrganization} = require('./serverApi');

const DANA = {e164: '+15551230000', tone: 'dana', callerName: 'Dana Reed'};
const LUIS = {e164: '+14155550134', tone: 'luis', callerName: 'Luis Ortega'};

/** The main line rings Rosa. Opens the phones of the first phoneCount of Rosa, Ben and Mei. */
const openOffice = async (openPhone, phoneCount) => {
  const organization = await createOrganization({
    companyNumbers: [{label: 'Main line', extensions: ['100']}],
  });
  const [rosa, ben, mei] = await openTonePhones(
    openPhone,
    organization.users.slice(0, phoneCount),
  );
  return {organization, rosa, ben, mei};
};

/** Rosa is talking to Dana. */
const openCustomerCall = async (openPhone, phoneCount = 1) => {
  const office = await openOffice(openPhone, phoneCount);
  const dana = await placeCustomerCall(office.organization, DANA);
  await answerCall(office.rosa);
  await expectToHear(office.rosa, ['dana']);
  return {...office, dana};
};

/** Rosa is talking to Ben. */
const openColleagueCall = async (openPhone, phoneCount = 2) => {
  const office = await openOffice(openPhone, phoneCount);
  await dialNumber(office.rosa, '201');
  await answerCall(office.ben);
  await expectToHear(office.rosa, ['ben']);
  return office;
};

module.exports = {DANA, LUIS, openColleagueCall, openCustomerCall, openOffice};
