import omit from 'lodash/omit';
import {createStore} from 'zustand/vanilla';
import {describeAlert} from '../../utils/notification/describeAlert';
import {getParty} from '../../utils/party';
import {selectUnreadTotal} from '../chat/conversationSelectors';
import {isTargetOnScreen, isTargetSeen} from './alertTargets';

const CACHE_KEY = 'alerts';

/**
 * Shows the system's alerts, removes each once its target is seen, and keeps the app badge.
 * targetsById is cached because alerts outlive the app's process.
 */
export const createAlertsStore = context =>
  createStore((set, get) => {
    const {cache, services, session, socket, stores, onDispose} = context;
    const {notifier, errorReporter} = services;
    let badgeCount = null;
    let isDisposed = false;

    const saveTargets = targetsById => {
      set({targetsById});
      cache.writeItem(CACHE_KEY, targetsById).catch(errorReporter.reportError);
    };

    const cancelAlerts = isObsolete => {
      const {targetsById} = get();
      const ids = Object.keys(targetsById).filter(id =>
        isObsolete(targetsById[id]),
      );
      if (ids.length > 0) {
        saveTargets(omit(targetsById, ids));
        ids.forEach(id =>
          notifier.cancelAlert(id).catch(errorReporter.reportError),
        );
      }
    };

    const setBadgeCount = count => {
      if (count !== badgeCount) {
        badgeCount = count;
        notifier.setBadgeCount(count).catch(errorReporter.reportError);
      }
    };

    const applyReadState = () => {
      cancelAlerts(target => isTargetSeen(target, stores));
      setBadgeCount(
        selectUnreadTotal(stores.conversations.getState()) +
          stores.callHistory.getState().missedCount,
      );
    };

    const showAlert = async notification => {
      const {region} = session.getState().user.organization;
      const {name} = getParty(stores, region, notification.sender);
      const alert = describeAlert(notification, name);
      if (
        isDisposed ||
        isTargetSeen(alert.target, stores) ||
        isTargetOnScreen(alert.target, context)
      ) {
        return;
      }
      saveTargets({...get().targetsById, [alert.id]: alert.target});
      await notifier.displayAlert(alert);
      // A cancellation may have overtaken the display.
      if (!get().targetsById[alert.id]) {
        await notifier.cancelAlert(alert.id);
      }
    };

    socket.subscribe('message:update', ({id, deletedAt}) =>
      cancelAlerts(({messageId}) => deletedAt && messageId === id),
    );

    onDispose(() => {
      isDisposed = true;
      cancelAlerts(() => true);
      setBadgeCount(0);
    });

    return {
      targetsById: {},

      hydrate: async () => {
        set({targetsById: (await cache.readItem(CACHE_KEY)) ?? {}});
        onDispose(stores.conversations.subscribe(applyReadState));
        onDispose(stores.callHistory.subscribe(applyReadState));
        applyReadState();
      },

      showAlert: notification =>
        showAlert(notification).catch(errorReporter.reportError),
    };
  });
