import * as z from 'zod';
import * as shared from '..';
import { participantSchema } from '../meetings/roomEvents';
import { noticeSchema } from '../notifications/noticeSchema';
import { eventAnswerSchema, newMessageSchema } from '../serverEvents';

export type JsonSchema = z.core.JSONSchema.BaseSchema;
type Direction = 'input' | 'output';

export const errorSchema = z.object({ error: shared.problemSchema });

/** Generated clients take their type names from these, so a name outlasts a change to its variable's. */
const names: Record<Direction, Record<string, z.ZodType>> = {
  output: {
    ActivityItem: shared.activityItemSchema,
    ApiToken: shared.apiTokenSchema,
    Attachment: shared.attachmentSchema,
    AuditEntry: shared.auditEntrySchema,
    Availability: shared.availabilitySchema,
    AwaySummary: shared.awaySummarySchema,
    CallerCard: shared.callerCardSchema,
    CallerId: shared.callerIdSchema,
    CallRecord: shared.callRecordSchema,
    Card: shared.cardSchema,
    Contact: shared.contactSchema,
    Conversation: shared.conversationSchema,
    ConversationInfo: shared.conversationInfoSchema,
    CreatedWebhook: shared.createdWebhookSchema,
    CustomerLink: shared.customerLinkSchema,
    Device: shared.deviceSchema,
    Draft: shared.syncedDraftSchema,
    Duty: shared.myDutySchema,
    ErrorAnswer: errorSchema,
    EventAnswer: eventAnswerSchema,
    Fax: shared.faxSchema,
    Feature: shared.featureSchema,
    HistoryPage: shared.historyPageSchema,
    Integration: shared.integrationSchema,
    Invitation: shared.invitationSchema,
    LookupAnswer: shared.lookupAnswerSchema,
    Me: shared.meSchema,
    MediaPlan: shared.mediaPlanSchema,
    Meeting: shared.meetingSchema,
    Message: shared.messageSchema,
    NewMessage: newMessageSchema,
    Notice: noticeSchema,
    Organisation: shared.organisationSchema,
    Participant: participantSchema,
    Person: shared.personSchema,
    Preferences: shared.preferencesSchema,
    Presence: shared.presenceSchema,
    Problem: shared.problemSchema,
    PushServices: shared.pushServicesSchema,
    Quote: shared.quoteSchema,
    Reaction: shared.reactionSchema,
    Recording: shared.recordingSchema,
    SavedItem: shared.savedItemSchema,
    ScheduledMessage: shared.scheduledMessageSchema,
    SeenTask: shared.seenTaskSchema,
    SharedFile: shared.sharedFileSchema,
    Shift: shared.shiftSchema,
    SmsMessage: shared.smsMessageSchema,
    SpamEntry: shared.spamEntrySchema,
    Standing: shared.standingSchema,
    SystemEvent: shared.systemEventSchema,
    Task: shared.taskSchema,
    TextThread: shared.textThreadSchema,
    Thread: shared.threadSchema,
    Tokens: shared.tokensSchema,
    User: shared.userSchema,
    UsualHours: shared.usualHoursSchema,
    Voicemail: shared.voicemailSchema,
    Webhook: shared.webhookSchema,
    WebhookDelivery: shared.deliverySchema,
    WorkingHours: shared.hoursSchema,
  },
  input: {
    CrmConnection: shared.crmConnectionSchema,
    NewDevice: shared.newDeviceSchema,
    NewFax: shared.newFaxSchema,
    NewMeeting: shared.newMeetingSchema,
    NewPerson: shared.newPersonSchema,
    NewRoom: shared.newRoomSchema,
    NewTask: shared.newTaskSchema,
    PushTarget: shared.pushTargetSchema,
    SendMessage: shared.sendMessageSchema,
  },
};

/** Drops what only adds noise, and leaves objects open, since a later release may add fields. */
function tidy(schema: JsonSchema): void {
  if (schema.format) delete schema.pattern;
  if (schema.minimum === Number.MIN_SAFE_INTEGER) delete schema.minimum;
  if (schema.maximum === Number.MAX_SAFE_INTEGER) delete schema.maximum;
  if (schema.additionalProperties === false) delete schema.additionalProperties;
}

function registryOf(named: Record<string, z.ZodType>): z.core.$ZodRegistry<z.GlobalMeta> {
  const registry = z.registry<z.GlobalMeta>();
  for (const [id, schema] of Object.entries(named)) registry.add(schema, { id });
  return registry;
}

/** Turns schemas into JSON Schema, and gathers the named ones that they refer to. */
export class Components {
  readonly schemas: Record<string, JsonSchema> = {};
  private readonly registries = { input: registryOf(names.input), output: registryOf(names.output) };

  /** `input` is what a client may send, and `output` what the server answers. */
  convert(schema: z.ZodType, io: Direction): JsonSchema {
    // Inside an object, a named schema becomes a reference as any other does.
    const converted = z.toJSONSchema(z.object({ root: schema }), {
      io,
      metadata: this.registries[io],
      override({ zodSchema, jsonSchema }) {
        tidy(jsonSchema);
        jsonSchema.description ??= z.globalRegistry.get(zodSchema)?.description;
      },
    });
    const text = JSON.stringify(converted).replaceAll('"#/$defs/', '"#/components/schemas/');
    const { $defs, properties } = JSON.parse(text) as { $defs?: object; properties: { root: JsonSchema } };
    Object.assign(this.schemas, $defs);
    return properties.root;
  }
}
