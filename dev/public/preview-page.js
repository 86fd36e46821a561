const serverUrl =
  new URLSearchParams(location.search).get('server') ?? 'http://127.0.0.1:8080';

const loadFrame = (section, url) =>
  new Promise(resolve => {
    const frame = section.querySelector('iframe');
    frame.addEventListener('load', () => resolve(frame.contentWindow), {
      once: true,
    });
    frame.src = url;
  });

const waitUntilRestored = session =>
  new Promise(resolve => {
    const handleState = ({status}) => status !== 'restoring' && resolve();
    session.subscribe(handleState);
    handleState(session.getState());
  });

const switchUser = async (session, user) => {
  if (session.getState().status === 'signedIn') {
    await session.getState().signOut();
  }
  if (user) {
    await session
      .getState()
      .signIn({email: user.email, password: user.password});
  }
};

/** Loads the app into section and ties its login menu to the session. Resolves to the session. */
const startPhone = async (section, users) => {
  const phoneWindow = await loadFrame(
    section,
    `phone.html?phone=${section.id}&server=${serverUrl}`,
  );
  const {session} = phoneWindow.ringwell;
  await waitUntilRestored(session);

  const menu = section.querySelector('select');
  menu.append(
    new Option('Signed out: choose a test login', ''),
    ...users.map(
      user =>
        new Option(
          `${user.name} · ext. ${user.extensions.join(', ')}`,
          user.email,
        ),
    ),
  );
  const showUser = ({status, user}) =>
    (menu.value = status === 'signedIn' ? user.email : '');
  session.subscribe(showUser);
  showUser(session.getState());
  menu.addEventListener('change', () =>
    switchUser(
      session,
      users.find(({email}) => email === menu.value),
    ),
  );
  return session;
};

const startSecondPhone = async (section, users, firstSession) => {
  const session = await startPhone(section, users);
  if (session.getState().status !== 'signedIn') {
    const firstEmail = firstSession.getState().user?.email ?? users[0].email;
    await switchUser(
      session,
      users.find(({email}) => email !== firstEmail),
    );
  }
};

/** Shows the section while its checkbox is on, and calls startSection the first time. */
const bindToggle = (sectionId, startSection) => {
  const section = document.getElementById(sectionId);
  const checkbox = document.getElementById(`show-${sectionId}`);
  const handleChange = () => {
    section.hidden = !checkbox.checked;
    localStorage.setItem(checkbox.id, checkbox.checked);
    if (checkbox.checked && !section.querySelector('iframe').src) {
      startSection(section);
    }
  };
  checkbox.checked ||= localStorage.getItem(checkbox.id) === 'true';
  checkbox.addEventListener('change', handleChange);
  handleChange();
};

const startPreview = async () => {
  const {users} = await (await fetch(`${serverUrl}/dev/logins`)).json();
  document.getElementById('inbox').href = `${serverUrl}/dev/inbox`;
  const firstSession = await startPhone(
    document.getElementById('first'),
    users,
  );
  bindToggle('second', section =>
    startSecondPhone(section, users, firstSession),
  );
  bindToggle('customer', section =>
    loadFrame(section, `customer-phone.html?server=${serverUrl}`),
  );
};

window.addEventListener('unhandledrejection', ({reason}) => {
  document.getElementById('status').textContent =
    `${serverUrl}: ${reason.message}`;
});

startPreview();
