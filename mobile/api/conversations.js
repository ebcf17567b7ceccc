export const getConversations = async (api, cursor) =>
  (await api.get('/conversations', { params: { cursor } })).data;

export const getUnreadCount = async (api) =>
  (await api.get('/conversations/unread')).data.unreadCount;

export const getThread = async (api, conversationId, cursor) =>
  (await api.get(`/conversations/${conversationId}`, { params: { cursor } })).data;

export const postRequest = (api, request) => api.post('/conversations', request);

export const postMessage = (api, conversationId, message) =>
  api.post(`/conversations/${conversationId}/messages`, message);

export const putAnswer = (api, conversationId, state) =>
  api.put(`/conversations/${conversationId}/state`, { state });

export const putBlock = (api, conversationId, isBlocked) =>
  api.put(`/conversations/${conversationId}/block`, { isBlocked });

export const putRead = (api, conversationId, messageId) =>
  api.put(`/conversations/${conversationId}/read`, { messageId });
