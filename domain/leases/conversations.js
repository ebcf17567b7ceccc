import { object } from 'yup';
import { defineText } from '../values/fields.js';

export const MAX_CONVERSATION_MESSAGE_LENGTH = 1000;

export const conversationMessageSchema = object({
  body: defineText('Message', MAX_CONVERSATION_MESSAGE_LENGTH).required('Write a message.'),
});

export const conversationRequestSchema = conversationMessageSchema.shape({
  requesterName: defineText('Your name').required(),
});
