// expo-notifications: the system's lists of pending and delivered local notifications.
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const requestsById = new Map();
const responseListeners = new Set<(response: unknown) => void>();
let lastResponse = null;

export const notificationSettings = { granted: true };

export function resetNotificationsModule(): void {
  requestsById.clear();
  lastResponse = null;
  notificationSettings.granted = true;
}

export function getPendingRequests() {
  return [...requestsById.values()].filter(({ trigger }) => trigger.date > Date.now());
}

export function getDeliveredRequests() {
  return [...requestsById.values()].filter(({ trigger }) => trigger.date <= Date.now());
}

export function tapNotification(request): void {
  const response = { notification: { request } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export const setNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = async () => notificationSettings;
export const requestPermissionsAsync = async () => notificationSettings;
export const getAllScheduledNotificationsAsync = async () => getPendingRequests();
export const getPresentedNotificationsAsync = async () =>
  getDeliveredRequests().map((request) => ({ request }));
export const scheduleNotificationAsync = async (request) =>
  requestsById.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (id: string) => requestsById.delete(id);
export const dismissNotificationAsync = async (id: string) => requestsById.delete(id);
export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse(): void {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}
