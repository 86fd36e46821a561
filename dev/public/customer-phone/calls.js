import {createCallAudio} from './callAudio.js';
import {requestServer, startPolling} from './carrierApi.js';

const DIGITS = [...'123456789*0#'];

const isRingingCustomer = call =>
  call.state === 'ringing' && call.direction === 'to_customer';

const describeStatus = call => {
  const customer = call.customerNumber || 'a hidden number';
  if (call.state === 'ringing') {
    return isRingingCustomer(call)
      ? `Incoming call to ${customer}`
      : `Calling from ${customer}…`;
  }
  const digits = call.receivedDigits && ` · heard keys ${call.receivedDigits}`;
  return `Connected as ${customer}${digits}`;
};

const createCallCard = callId => {
  const element = document
    .getElementById('call-template')
    .content.firstElementChild.cloneNode(true);
  const getButton = action => element.querySelector(`[data-action=${action}]`);
  const sendCommand = (command, body = {}) =>
    requestServer('POST', `/dev/voice/calls/${callId}/${command}`, body);
  let audio = null;
  let isIncoming = false;

  element.querySelector('.keys').append(
    ...DIGITS.map(digits =>
      Object.assign(document.createElement('button'), {
        textContent: digits,
        onclick: () => sendCommand('digits', {digits}),
      }),
    ),
  );
  getButton('answer').onclick = () =>
    sendCommand('answer', {usesBrowserAudio: true});
  getButton('busy').onclick = () => sendCommand('hangup', {reason: 'busy'});
  getButton('hangup').onclick = () =>
    sendCommand('hangup', isIncoming ? {reason: 'declined'} : {});
  getButton('mute').onclick = ({target}) => {
    target.ariaPressed = String(target.ariaPressed !== 'true');
    return audio.setMuted(target.ariaPressed === 'true');
  };
  document.getElementById('calls').append(element);

  return {
    update: async call => {
      isIncoming = isRingingCustomer(call);
      const callerName = call.direction === 'to_customer' && call.callerName;
      element.querySelector('h2').textContent = [callerName, call.companyNumber]
        .filter(Boolean)
        .join(' · ');
      element.querySelector('.status').textContent = describeStatus(call);
      element.querySelector('.keys').hidden = call.state !== 'active';
      getButton('answer').hidden = !isIncoming;
      getButton('busy').hidden = !isIncoming;
      getButton('hangup').textContent = isIncoming ? 'Decline' : 'Hang up';
      if (call.offer) {
        audio ??= createCallAudio(callId);
      }
      getButton('mute').hidden = audio === null;
      if (call.offer) {
        await audio.answerOffer(call.offer);
      }
    },

    remove: () => {
      element.remove();
      return audio?.close();
    },
  };
};

/** Shows every call of the company's numbers with any outside number, so that whatever is dialed can be answered. */
export const startCalls = ({
  companyNumbers,
  getCustomerNumber,
  getCompanyNumber,
}) => {
  const cardsByCallId = new Map();

  document.getElementById('call-company').onclick = () =>
    requestServer('POST', '/dev/voice/calls', {
      from: document.getElementById('withholds-number').checked
        ? ''
        : getCustomerNumber(),
      to: getCompanyNumber(),
      usesBrowserAudio: true,
    });

  startPolling(async () => {
    const {calls} = await requestServer('GET', '/dev/voice/calls');
    const openCalls = calls.filter(
      call =>
        call.state !== 'ended' && companyNumbers.includes(call.companyNumber),
    );
    for (const [callId, card] of cardsByCallId) {
      if (!openCalls.some(call => call.id === callId)) {
        cardsByCallId.delete(callId);
        await card.remove();
      }
    }
    for (const call of openCalls) {
      if (!cardsByCallId.has(call.id)) {
        cardsByCallId.set(call.id, createCallCard(call.id));
      }
      await cardsByCallId.get(call.id).update(call);
    }
  });
};
