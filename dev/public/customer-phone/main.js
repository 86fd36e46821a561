// A customer's phone on the dev carrier. ?server= is the dev server, and ?company= overrides
// the company numbers of the dev organization.
import {startCalls} from './calls.js';
import {requestServer} from './carrierApi.js';
import {startTexts} from './texts.js';

const errorLine = document.getElementById('error');
const companySelect = document.getElementById('company-number');

const normalizeNumber = text => text.replace(/[^+\d]/g, '');

const listCompanyNumbers = async () => {
  const e164 = new URLSearchParams(location.search).get('company');
  return e164
    ? [{e164, label: e164}]
    : (await requestServer('GET', '/dev/logins')).companyNumbers;
};

const startPhone = async () => {
  const companyNumbers = await listCompanyNumbers();
  companySelect.append(
    ...companyNumbers.map(({e164, label}) => new Option(label, e164)),
  );
  const phone = {
    companyNumbers: companyNumbers.map(({e164}) => e164),
    getCompanyNumber: () => companySelect.value,
    getCustomerNumber: () =>
      normalizeNumber(document.getElementById('customer-number').value),
    normalizeNumber,
  };
  startCalls(phone);
  startTexts(phone);
};

window.addEventListener('unhandledrejection', ({reason}) => {
  errorLine.textContent = reason.message;
});
window.addEventListener('click', () => (errorLine.textContent = ''), {
  capture: true,
});

startPhone();
