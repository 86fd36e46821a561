import {requestServer, serverUrl, startPolling} from './carrierApi.js';

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

const createBubble = ({isFromCustomer, from, to, body, pictures}) => {
  const bubble = createElement('li', {
    className: isFromCustomer ? 'sent' : 'received',
  });
  bubble.append(
    createElement('small', {textContent: `${from} to ${to.join(', ')}`}),
    ...(pictures ?? []).map(({name, url}) =>
      createElement('img', {alt: name, src: serverUrl + url}),
    ),
    createElement('p', {textContent: body}),
  );
  return bubble;
};

const readBase64 = file =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

const readPicture = async file => ({
  name: file.name,
  contentType: file.type,
  content: await readBase64(file),
});

/** Shows every text of the chosen company number, whichever outside number it went to. */
export const startTexts = ({
  getCustomerNumber,
  getCompanyNumber,
  normalizeNumber,
}) => {
  const list = document.getElementById('texts');
  const composer = document.getElementById('composer');
  const {body, others, pictures} = composer.elements;
  let shownTextIds = null;

  composer.onsubmit = async event => {
    event.preventDefault();
    if (body.value === '' && pictures.files.length === 0) {
      return;
    }
    await requestServer('POST', '/dev/texts', {
      from: getCustomerNumber(),
      to: [
        getCompanyNumber(),
        ...others.value.split(',').map(normalizeNumber).filter(Boolean),
      ],
      body: body.value,
      pictures: await Promise.all([...pictures.files].map(readPicture)),
    });
    body.value = '';
    pictures.value = '';
  };

  document.getElementById('outcome').onchange = ({target}) =>
    requestServer('PUT', '/dev/texts/outcome', {
      number: getCustomerNumber(),
      outcome: target.value,
    });

  startPolling(async () => {
    const {texts} = await requestServer(
      'GET',
      `/dev/texts?${new URLSearchParams({number: getCompanyNumber()})}`,
    );
    const textIds = texts.map(text => text.id).join();
    if (textIds !== shownTextIds) {
      shownTextIds = textIds;
      list.replaceChildren(...texts.map(createBubble));
      list.scrollTop = list.scrollHeight;
    }
  });
};
