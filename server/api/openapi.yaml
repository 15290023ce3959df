openapi: 3.0.3
info:
  title: Karwan
  version: 1.0.0
  description: |
    The HTTP API of the Karwan server. Each operation lists the roles that may call it under
    `security`. An ID of another organization is answered with 404.

    These routes are served beside the operations below:

    - `GET /ws?token=`: a WebSocket of RealtimeEvent frames. The text `ping` is answered with `pong`.
    - `GET /files/{id}`: a stored file, behind the expiring URL that the API returns.
    - `GET, POST /webhooks/{id}`: the webhook of a Meta channel.
    - `GET /open/...`: a page that opens the same path in the app, as `karwan://...`.
    - `GET, POST /unsubscribe/{token}`: the opt-out link of campaign e-mail.
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Report whether PostgreSQL and Redis answer
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/request-code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Mail a six-digit sign-in code; an unknown address is 404
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeRequest' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchange a sign-in code for tokens
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeVerification' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Rotate the tokens; a refresh token stays valid until its successor is used
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logOut
      tags: [auth]
      summary: End the session and remove its device
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshTokenInput' } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [users]
      summary: Get the signed-in user
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCurrentUser
      tags: [users]
      summary: Change the signed-in user's preferences
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfilePatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /users:
    get:
      operationId: listUsers
      tags: [users]
      summary: List all users, deactivated ones included, in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/UserList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: inviteUser
      tags: [users]
      summary: Create a user and mail the invitation
      security: [{ bearerAuth: [admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /users/{id}:
    patch:
      operationId: updateUser
      tags: [users]
      summary: Change a role, deactivate or reactivate
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserPatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /users/{id}/invite:
    post:
      operationId: resendInvitation
      tags: [users]
      summary: Mail the invitation again
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /organization:
    get:
      operationId: getOrganization
      tags: [organization]
      summary: Get the organization's settings
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateOrganization
      tags: [organization]
      summary: Change the organization's settings
      security: [{ bearerAuth: [admin] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/OrganizationPatch' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
        default: { $ref: '#/components/responses/Failure' }
  /currencies:
    get:
      operationId: listCurrencies
      tags: [organization]
      summary: List ISO 4217 currencies in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CurrencyList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /countries:
    get:
      operationId: listCountries
      tags: [organization]
      summary: List countries with their time zones in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ name: locale, in: query, schema: { $ref: '#/components/schemas/Locale' } }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CountryList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /devices:
    post:
      operationId: registerDevice
      tags: [notifications]
      summary: Bind an installation token to this session, and to no other
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceInput' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the user's unacknowledged notifications, newest first
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationList' } }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/acknowledge:
    post:
      operationId: acknowledgeNotifications
      tags: [notifications]
      summary: Record that notifications reached the phone
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdList' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/test:
    post:
      operationId: sendTestNotification
      tags: [notifications]
      summary: Send the user a test notification
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /me/telegram-link:
    post:
      operationId: createTelegramLink
      tags: [notifications]
      summary: Create a one-time start link that connects the user's Telegram account for alerts
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/TelegramLink' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteTelegramLink
      tags: [notifications]
      summary: Stop alerts to the user's Telegram account
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /channels:
    get:
      operationId: listChannels
      tags: [channels]
      summary: List all channels in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChannelList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createChannel
      tags: [channels]
      summary: Validate credentials with the platform and store the channel
      security: [{ bearerAuth: [admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChannelInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Channel' } } }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{id}:
    patch:
      operationId: updateChannel
      tags: [channels]
      summary: Change the label or auto-send
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChannelPatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Channel' } } }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{id}/reconnect:
    post:
      operationId: reconnectChannel
      tags: [channels]
      summary: Connect again, with new or stored credentials
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReconnectInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Channel' } } }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{id}/disconnect:
    post:
      operationId: disconnectChannel
      tags: [channels]
      summary: Delete the credentials and keep the history
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Channel' } } }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{id}/pairing:
    post:
      operationId: startPairing
      tags: [channels]
      summary: Start linking a QR WhatsApp channel
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PairingInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Pairing' } } }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: getPairing
      tags: [channels]
      summary: Get the current QR code or pairing code; poll it while linking
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Pairing' } } }
        default: { $ref: '#/components/responses/Failure' }
  /channels/{id}/templates:
    get:
      operationId: listTemplates
      tags: [channels]
      summary: List the approved WhatsApp Cloud templates in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TemplateList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations:
    get:
      operationId: listConversations
      tags: [conversations]
      summary: List or search conversations; needs_reply sorts by needsReplySince ascending, the others by lastMessageAt descending
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/ConversationFilter' } }
        - { name: channelId, in: query, schema: { type: string, format: uuid } }
        - { name: contactId, in: query, schema: { type: string, format: uuid } }
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ConversationList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: startConversation
      tags: [conversations]
      summary: Find or start a conversation with a contact on WhatsApp or e-mail
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ConversationInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/counts:
    get:
      operationId: getConversationCounts
      tags: [conversations]
      summary: Count conversations per filter
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ConversationCounts' } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/changes:
    get:
      operationId: listConversationChanges
      tags: [conversations]
      summary: List conversations changed since the time of a RealtimeEvent, deleted ones included; the server adds an overlap window
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { name: since, in: query, required: true, schema: { type: string, format: date-time } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ConversationList' } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}:
    get:
      operationId: getConversation
      tags: [conversations]
      summary: Get a conversation
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteConversation
      tags: [conversations]
      summary: Hide a conversation until the customer writes again
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/restore:
    post:
      operationId: restoreConversation
      tags: [conversations]
      summary: Undo a deletion
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/assign:
    post:
      operationId: assignConversation
      tags: [conversations]
      summary: Assign or unassign; agents choose only themselves
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssignmentInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/read:
    post:
      operationId: markConversationRead
      tags: [conversations]
      summary: Set unreadCount to zero
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/take-over:
    post:
      operationId: takeOverConversation
      tags: [conversations]
      summary: Switch to human mode
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/return-to-ai:
    post:
      operationId: returnConversationToAi
      tags: [conversations]
      summary: Switch to ai mode
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/dismiss:
    post:
      operationId: dismissConversation
      tags: [conversations]
      summary: Record that no reply is needed, which clears the wait and the draft
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/reminder:
    put:
      operationId: setReminder
      tags: [conversations]
      summary: Set or cancel the conversation's reminder for the signed-in user
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReminderInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/presence:
    post:
      operationId: reportPresence
      tags: [conversations]
      summary: Tell teammates that the user views or types; repeat it within 30 seconds
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PresenceInput' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      tags: [messages]
      summary: Page the timeline, newest first; with since, only items changed since then, removed ones included
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: since, in: query, schema: { type: string, format: date-time } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: sendMessage
      tags: [messages]
      summary: Queue a message; a repeated clientId returns the first result
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/notes:
    post:
      operationId: createNote
      tags: [messages]
      summary: Add a private note; a repeated clientId returns the first result
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NoteInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}:
    patch:
      operationId: editMessage
      tags: [messages]
      summary: Edit a sent message on the platform
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TextInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteMessage
      tags: [messages]
      summary: Delete a sent message on the platform, or remove a failed one
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}/reaction:
    put:
      operationId: setReaction
      tags: [messages]
      summary: Set or remove the business's reaction
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReactionInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}/retry:
    post:
      operationId: retryMessage
      tags: [messages]
      summary: Queue a failed message again
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}/full-text:
    get:
      operationId: getFullText
      tags: [messages]
      summary: Get an e-mail's text with its quotes
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FullText' } } }
        default: { $ref: '#/components/responses/Failure' }
  /files:
    post:
      operationId: uploadFile
      tags: [files]
      summary: Store a file of at most 25 MB for sending; voice marks a recording
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ name: voice, in: query, schema: { type: boolean } }]
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/Upload' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Attachment' } } }
        default: { $ref: '#/components/responses/Failure' }
  /saved-replies:
    get:
      operationId: listSavedReplies
      tags: [savedReplies]
      summary: List all saved replies in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedReplyList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createSavedReply
      tags: [savedReplies]
      summary: Create a saved reply
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SavedReplyInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedReply' } } }
        default: { $ref: '#/components/responses/Failure' }
  /saved-replies/{id}:
    put:
      operationId: updateSavedReply
      tags: [savedReplies]
      summary: Replace a saved reply; agents change only their own
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SavedReplyInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedReply' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSavedReply
      tags: [savedReplies]
      summary: Delete a saved reply; agents delete only their own
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /drafts/{id}:
    get:
      operationId: getDraft
      tags: [assistant]
      summary: Get a draft
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Draft' } } }
        default: { $ref: '#/components/responses/Failure' }
  /drafts/{id}/approve:
    post:
      operationId: approveDraft
      tags: [assistant]
      summary: Send a pending draft as the AI
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /drafts/{id}/edit:
    post:
      operationId: editDraft
      tags: [assistant]
      summary: Send a changed draft as the user
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TextInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /drafts/{id}/discard:
    post:
      operationId: discardDraft
      tags: [assistant]
      summary: Discard a pending draft
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Draft' } } }
        default: { $ref: '#/components/responses/Failure' }
  /drafts/{id}/choose-answer:
    post:
      operationId: chooseDraftAnswer
      tags: [assistant]
      summary: Replace a pending draft's text with another entry's answer
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AnswerChoice' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Draft' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/suggestion:
    post:
      operationId: suggestReply
      tags: [assistant]
      summary: Draft a reply to the latest customer messages, in either mode
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Draft' } } }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{id}/ai-events:
    get:
      operationId: listAiEvents
      tags: [assistant]
      summary: Page a conversation's AI activity, newest first
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AiEventList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}/mark-wrong:
    post:
      operationId: markReplyWrong
      tags: [assistant]
      summary: Record that an automatic reply was wrong
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge:
    get:
      operationId: listKnowledge
      tags: [knowledge]
      summary: List or search entries by title order
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/KnowledgeEntryList' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createKnowledgeEntry
      tags: [knowledge]
      summary: Create an entry
      security: [{ bearerAuth: [manager, admin] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/KnowledgeEntryInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/KnowledgeEntry' } } }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge/match:
    post:
      operationId: matchKnowledge
      tags: [knowledge]
      summary: Get the reply that routing would use, and send nothing
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TextInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/KnowledgeMatch' } } }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge/summary:
    get:
      operationId: getKnowledgeSummary
      tags: [knowledge]
      summary: Count entries, and recent replies per threshold
      security: [{ bearerAuth: [manager, admin] }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/KnowledgeSummary' } }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge/starters:
    get:
      operationId: listStarterTopics
      tags: [knowledge]
      summary: List starter topics, titled in locale, in one page
      security: [{ bearerAuth: [manager, admin] }]
      parameters: [{ name: locale, in: query, schema: { $ref: '#/components/schemas/Locale' } }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/StarterTopicList' } }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge/import:
    post:
      operationId: importKnowledge
      tags: [knowledge]
      summary: Import entries from CSV or Excel
      security: [{ bearerAuth: [manager, admin] }]
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/Upload' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge/unanswered:
    get:
      operationId: listUnansweredQuestions
      tags: [knowledge]
      summary: List groups of similar unanswered questions, most frequent first, in one page
      security: [{ bearerAuth: [manager, admin] }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/QuestionGroupList' } }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge/unanswered/dismiss:
    post:
      operationId: dismissUnansweredQuestions
      tags: [knowledge]
      summary: Hide unanswered questions by their draft IDs
      security: [{ bearerAuth: [manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdList' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge/{id}:
    get:
      operationId: getKnowledgeEntry
      tags: [knowledge]
      summary: Get an entry
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/KnowledgeEntry' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateKnowledgeEntry
      tags: [knowledge]
      summary: Change an entry
      security: [{ bearerAuth: [manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/KnowledgeEntryPatch' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/KnowledgeEntry' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteKnowledgeEntry
      tags: [knowledge]
      summary: Delete an entry
      security: [{ bearerAuth: [manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /knowledge/{id}/examples:
    get:
      operationId: listLearnedExamples
      tags: [knowledge]
      summary: Page the examples that an entry learned from feedback
      security: [{ bearerAuth: [manager, admin] }]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/LearnedExampleList' } }
        default: { $ref: '#/components/responses/Failure' }
  /learned-examples/{id}:
    delete:
      operationId: deleteLearnedExample
      tags: [knowledge]
      summary: Remove a learned example
      security: [{ bearerAuth: [manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /ads:
    get:
      operationId: listAds
      tags: [knowledge]
      summary: Page the ads that customers wrote from, newest first
      security: [{ bearerAuth: [manager, admin] }]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AdList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /ads/{id}:
    patch:
      operationId: updateAd
      tags: [knowledge]
      summary: Link an ad to a knowledge entry, or unlink it
      security: [{ bearerAuth: [manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AdPatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Ad' } } }
        default: { $ref: '#/components/responses/Failure' }
  /contacts:
    get:
      operationId: listContacts
      tags: [contacts]
      summary: List or search contacts
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ContactList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createContact
      tags: [contacts]
      summary: Create a contact
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContactInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
        default: { $ref: '#/components/responses/Failure' }
  /contacts/import:
    post:
      operationId: importContacts
      tags: [contacts]
      summary: Import contacts from CSV or Excel
      security: [{ bearerAuth: [manager, admin] }]
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/Upload' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /contacts/export:
    post:
      operationId: exportContacts
      tags: [contacts]
      summary: Write all contacts to a spreadsheet
      security: [{ bearerAuth: [manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Download' } } }
        default: { $ref: '#/components/responses/Failure' }
  /contacts/{id}:
    get:
      operationId: getContact
      tags: [contacts]
      summary: Get a contact
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateContact
      tags: [contacts]
      summary: Change fields; the AI never writes a field that a person changed
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContactPatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: eraseContact
      tags: [contacts]
      summary: Erase a contact with its conversations, files and deals
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /contacts/{id}/duplicates:
    get:
      operationId: listDuplicateContacts
      tags: [contacts]
      summary: List likely duplicates of a contact in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ContactList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /contacts/{id}/merge:
    post:
      operationId: mergeContacts
      tags: [contacts]
      summary: Move everything of another contact into this one
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MergeInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
        default: { $ref: '#/components/responses/Failure' }
  /contacts/{id}/undo:
    post:
      operationId: undoContactField
      tags: [contacts]
      summary: Clear a field that was filled from chat
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ContactFieldInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
        default: { $ref: '#/components/responses/Failure' }
  /crm-changes/{id}/undo:
    post:
      operationId: undoCrmChange
      tags: [contacts]
      summary: Undo a change that the AI made from chat
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /cards/extract:
    post:
      operationId: extractCard
      tags: [contacts]
      summary: Read a business card image under 5 MB
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/Upload' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CardFields' } } }
        default: { $ref: '#/components/responses/Failure' }
  /stages:
    get:
      operationId: listStages
      tags: [deals]
      summary: List the pipeline's stages in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StageList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createStage
      tags: [deals]
      summary: Add a last stage
      security: [{ bearerAuth: [admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StageInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Stage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /stages/order:
    put:
      operationId: reorderStages
      tags: [deals]
      summary: Put all stages in the given order
      security: [{ bearerAuth: [admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdList' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StageList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /stages/{id}:
    patch:
      operationId: renameStage
      tags: [deals]
      summary: Rename a stage
      security: [{ bearerAuth: [admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StageInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Stage' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteStage
      tags: [deals]
      summary: Remove a stage; its deals move to moveToStageId, or else to an adjacent stage
      security: [{ bearerAuth: [admin] }]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: moveToStageId, in: query, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Failure' }
  /pipeline:
    get:
      operationId: getPipeline
      tags: [deals]
      summary: Count and total the open deals of each stage in one page
      security: [{ bearerAuth: [agent, manager, admin] }]
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PipelineColumnList' } }
        default: { $ref: '#/components/responses/Failure' }
  /deals:
    get:
      operationId: listDeals
      tags: [deals]
      summary: Page deals
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { name: stageId, in: query, schema: { type: string, format: uuid } }
        - { name: contactId, in: query, schema: { type: string, format: uuid } }
        - { name: conversationId, in: query, schema: { type: string, format: uuid } }
        - { name: outcome, in: query, schema: { $ref: '#/components/schemas/DealOutcome' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DealList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createDeal
      tags: [deals]
      summary: Create a deal
      security: [{ bearerAuth: [agent, manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DealInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Deal' } } }
        default: { $ref: '#/components/responses/Failure' }
  /deals/export:
    post:
      operationId: exportDeals
      tags: [deals]
      summary: Write all deals to a spreadsheet
      security: [{ bearerAuth: [manager, admin] }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Download' } } }
        default: { $ref: '#/components/responses/Failure' }
  /deals/{id}:
    get:
      operationId: getDeal
      tags: [deals]
      summary: Get a deal
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Deal' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateDeal
      tags: [deals]
      summary: Change, close or reopen a deal; an agent may not when its conversation is assigned to someone else
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DealPatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Deal' } } }
        default: { $ref: '#/components/responses/Failure' }
  /deals/{id}/history:
    get:
      operationId: listDealHistory
      tags: [deals]
      summary: Page a deal's history, newest first
      security: [{ bearerAuth: [agent, manager, admin] }]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/StageEventList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    get:
      operationId: getReport
      tags: [reports]
      summary: Get the report for an inclusive range of days in the organization's time zone
      security: [{ bearerAuth: [manager, admin] }]
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Failure' }
  /reports/export:
    post:
      operationId: exportReport
      tags: [reports]
      summary: Write the report to a spreadsheet
      security: [{ bearerAuth: [manager, admin] }]
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Download' } } }
        default: { $ref: '#/components/responses/Failure' }
  /reports/ai-conversations:
    get:
      operationId: listAiConversations
      tags: [reports]
      summary: Page the conversations with AI activity in the range
      security: [{ bearerAuth: [manager, admin] }]
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AiConversationList' } }
        default: { $ref: '#/components/responses/Failure' }
  /campaigns:
    get:
      operationId: listCampaigns
      tags: [campaigns]
      summary: Page campaigns, newest first
      security: [{ bearerAuth: [manager, admin] }]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CampaignList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCampaign
      tags: [campaigns]
      summary: Start or schedule a campaign; a repeated clientId returns the first result
      security: [{ bearerAuth: [manager, admin] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CampaignInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Campaign' } } }
        default: { $ref: '#/components/responses/Failure' }
  /campaigns/preview:
    post:
      operationId: previewCampaign
      tags: [campaigns]
      summary: Count who can be reached and render a sample
      security: [{ bearerAuth: [manager, admin] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CampaignPreviewInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CampaignPreview' } }
        default: { $ref: '#/components/responses/Failure' }
  /campaigns/{id}:
    get:
      operationId: getCampaign
      tags: [campaigns]
      summary: Get a campaign with its progress
      security: [{ bearerAuth: [manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Campaign' } } }
        default: { $ref: '#/components/responses/Failure' }
  /campaigns/{id}/cancel:
    post:
      operationId: cancelCampaign
      tags: [campaigns]
      summary: Stop a scheduled or running campaign
      security: [{ bearerAuth: [manager, admin] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Campaign' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      description: Page size; 30 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }
  responses:
    Failure:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    ErrorCode:
      description: A stable reason that the app translates.
      type: string
      enum:
        - invalid_request
        - unauthorized
        - forbidden
        - not_found
        - conflict
        - payload_too_large
        - rate_limited
        - internal
        - unavailable
        - account_not_found
        - code_invalid
        - email_taken
        - last_admin
        - invalid_email
        - invalid_phone
        - missing_value
        - value_too_long
        - duplicate
        - limit_reached
        - draft_not_pending
        - no_customer_message
        - window_closed
        - action_unsupported
        - edit_refused
        - delete_refused
        - channel_disconnected
        - channel_already_connected
        - channel_in_use
        - account_mismatch
        - credentials_invalid
        - credentials_expired
        - permission_missing
        - account_restricted
        - client_outdated
        - host_unreachable
        - host_not_allowed
        - tls_failed
        - pairing_expired
        - pairing_unsupported
        - logged_out
        - recipient_unreachable
        - content_rejected
        - media_rejected
        - media_too_large
        - template_rejected
        - delivery_unknown
        - platform_unavailable
        - bounced
        - file_unsupported
        - file_encoding
        - file_malformed
        - file_missing_columns
        - too_many_rows
        - image_too_large
        - ocr_unavailable
        - transcoder_unavailable
        - change_not_undoable
        - last_stage
        - deal_already_open
        - deal_assigned_to_other
        - audience_empty
        - campaign_finished
        - opted_out
        - address_missing
        - telegram_channel_missing
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English for developers.' }
        field:
          type: string
          description: The request field at fault, as a dotted path such as credentials.botToken.
    Role: { type: string, enum: [agent, manager, admin] }
    Locale: { type: string, enum: [ar, ckb, tr, ka, en] }
    ChannelType:
      type: string
      enum: [whatsapp_cloud, whatsapp_qr, instagram, messenger, telegram, email]
    CurrencyCode: { type: string, pattern: '^[A-Z]{3}$' }
    LocalizedText:
      description: Text by Locale.
      type: object
      additionalProperties: { type: string, maxLength: 4000 }
    Money:
      type: object
      required: [currency, valueMinor]
      properties:
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        valueMinor: { type: integer, format: int64 }
    IdList:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 500 }
    TextInput:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 20000 }
    Upload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    Download:
      type: object
      required: [url, name, mime]
      properties:
        url: { type: string }
        name: { type: string }
        mime: { type: string }
    Health: { type: object, required: [status], properties: { status: { type: string } } }
    ImportResult:
      type: object
      required: [importedCount, skippedCount, skippedRows]
      properties:
        importedCount: { type: integer }
        skippedCount: { type: integer }
        skippedRows: { type: array, items: { $ref: '#/components/schemas/SkippedRow' } }
    SkippedRow:
      type: object
      required: [row, code, value]
      properties:
        row: { type: integer, description: 'The row number as a spreadsheet shows it.' }
        code: { $ref: '#/components/schemas/ErrorCode' }
        value: { type: string }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        locale: { $ref: '#/components/schemas/Locale' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        code: { type: string, minLength: 1, maxLength: 32 }
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 200 }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken:
          type: string
          description: A JWT with the claims sub, orgId, role and exp.
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required:
        - id
        - orgId
        - email
        - displayName
        - role
        - locale
        - pushEnabled
        - active
        - invitationPending
        - telegramLinked
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        locale: { $ref: '#/components/schemas/Locale' }
        pushEnabled: { type: boolean }
        active: { type: boolean }
        invitationPending: { type: boolean, description: 'True until the first sign-in.' }
        telegramLinked: { type: boolean }
    ProfilePatch:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 100 }
        locale: { $ref: '#/components/schemas/Locale' }
        pushEnabled: { type: boolean }
    UserInput:
      type: object
      required: [email, role]
      properties:
        email: { type: string, minLength: 1, maxLength: 320 }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string, maxLength: 100 }
        locale: { $ref: '#/components/schemas/Locale' }
    UserPatch:
      type: object
      properties:
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
    WorkingHoursRange:
      description: A range whose closesAt is not after its opensAt ends on the next day.
      type: object
      required: [weekday, opensAt, closesAt]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: '0 is Sunday.' }
        opensAt: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        closesAt: { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$' }
    Organization:
      type: object
      required:
        - id
        - name
        - aiThreshold
        - defaultCurrency
        - country
        - timeZone
        - workingHours
        - awayMessages
        - escalationMinutes
        - returnToAiHours
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        aiThreshold: { type: integer }
        defaultCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        country: { type: string }
        timeZone: { type: string }
        workingHours:
          type: array
          items: { $ref: '#/components/schemas/WorkingHoursRange' }
          description: Empty means always open.
        awayMessages: { $ref: '#/components/schemas/LocalizedText' }
        escalationMinutes:
          type: integer
          nullable: true
          description: Working minutes that an assigned customer waits before managers are told; null is off.
        returnToAiHours:
          type: integer
          nullable: true
          description: Idle hours after which a conversation returns to ai mode; null is off.
    OrganizationPatch:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        aiThreshold: { type: integer, minimum: 50, maximum: 99 }
        defaultCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        country: { type: string, pattern: '^[A-Z]{2}$' }
        timeZone: { type: string, minLength: 1, maxLength: 64 }
        workingHours:
          type: array
          items: { $ref: '#/components/schemas/WorkingHoursRange' }
          maxItems: 42
        awayMessages: { $ref: '#/components/schemas/LocalizedText' }
        escalationMinutes: { type: integer, minimum: 1, maximum: 1440, nullable: true }
        returnToAiHours: { type: integer, minimum: 1, maximum: 720, nullable: true }
    Currency:
      type: object
      required: [code, exponent]
      properties:
        code: { $ref: '#/components/schemas/CurrencyCode' }
        exponent:
          type: integer
          description: valueMinor is the amount times ten to this power.
    Country:
      type: object
      required: [code, name, timeZones]
      properties:
        code: { type: string }
        name: { type: string }
        timeZones: { type: array, items: { type: string } }
    DeviceInput:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
    NotificationKind:
      type: string
      enum: [message, draft, assignment, reminder, escalation, channel_error, test]
    Notification:
      type: object
      required: [id, kind, conversationId, title, body, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        conversationId: { type: string, format: uuid, nullable: true }
        title: { type: string, description: 'In the recipient''s language, like body.' }
        body: { type: string }
        createdAt: { type: string, format: date-time }
    TelegramLink:
      type: object
      required: [url, expiresAt]
      properties:
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    ChannelStatus: { type: string, enum: [connected, error, disconnected] }
    MailSecurity: { type: string, enum: [tls, starttls] }
    ChannelCredentials:
      description: telegram takes botToken. whatsapp_cloud takes businessAccountId, phoneNumberId, accessToken and appSecret. instagram takes accessToken and appSecret. messenger takes pageId, accessToken and appSecret. email takes address, password, imapHost and smtpHost, and optionally the other mail fields. whatsapp_qr takes none.
      type: object
      properties:
        botToken: { type: string, maxLength: 200 }
        businessAccountId: { type: string, maxLength: 64 }
        phoneNumberId: { type: string, maxLength: 64 }
        pageId: { type: string, maxLength: 64 }
        accessToken: { type: string, maxLength: 2000 }
        appSecret: { type: string, maxLength: 200 }
        address: { type: string, maxLength: 320 }
        username: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 500 }
        imapHost: { type: string, maxLength: 253 }
        imapPort: { type: integer, minimum: 1, maximum: 65535 }
        imapSecurity: { $ref: '#/components/schemas/MailSecurity' }
        smtpHost: { type: string, maxLength: 253 }
        smtpPort: { type: integer, minimum: 1, maximum: 65535 }
        smtpSecurity: { $ref: '#/components/schemas/MailSecurity' }
    ChannelCapabilities:
      type: object
      required:
        - canReact
        - canEdit
        - canDelete
        - canCorrect
        - hasTemplates
        - canStartConversation
        - canRunCampaigns
      properties:
        canReact: { type: boolean }
        canEdit: { type: boolean }
        canDelete: { type: boolean }
        canCorrect: { type: boolean }
        hasTemplates: { type: boolean }
        canStartConversation: { type: boolean }
        canRunCampaigns: { type: boolean }
    Channel:
      type: object
      required: [id, orgId, type, label, accountName, status, autoSend, lastError, capabilities]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ChannelType' }
        label: { type: string }
        accountName:
          type: string
          description: The bot name, phone number, page or address on the platform.
        status: { $ref: '#/components/schemas/ChannelStatus' }
        autoSend: { type: boolean }
        lastError: { nullable: true, allOf: [{ $ref: '#/components/schemas/ErrorCode' }] }
        capabilities: { $ref: '#/components/schemas/ChannelCapabilities' }
        webhookUrl: { type: string, description: 'On Meta channels, in responses to admins.' }
        verifyToken: { type: string, description: 'On Meta channels, in responses to admins.' }
    ChannelInput:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/ChannelType' }
        label: { type: string, maxLength: 100 }
        autoSend: { type: boolean, description: 'False when absent.' }
        credentials: { $ref: '#/components/schemas/ChannelCredentials' }
    ChannelPatch:
      type: object
      properties:
        label: { type: string, minLength: 1, maxLength: 100 }
        autoSend: { type: boolean }
    ReconnectInput:
      type: object
      properties:
        credentials: { $ref: '#/components/schemas/ChannelCredentials' }
    PairingInput:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 40
          description: Asks for a typed pairing code for this number.
    PairingState: { type: string, enum: [starting, waiting, paired, failed] }
    Pairing:
      type: object
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/PairingState' }
        qrCode: { type: string }
        pairingCode: { type: string }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
    Template:
      type: object
      required: [name, language, category, text, variables]
      properties:
        name: { type: string }
        language: { type: string }
        category: { type: string }
        text:
          type: string
          description: Header, body and footer, with a {{variable}} placeholder for each item of variables.
        variables: { type: array, items: { type: string } }
    TemplateInput:
      type: object
      required: [name, language, values]
      properties:
        name: { type: string, minLength: 1, maxLength: 512 }
        language: { type: string, minLength: 1, maxLength: 16 }
        values:
          type: array
          items: { type: string, minLength: 1, maxLength: 1000 }
          maxItems: 30
          description: One value for each of the template's variables, in order.
    ConversationFilter:
      type: string
      enum: [all, mine, unassigned, awaiting_approval, needs_reply]
    ConversationMode: { type: string, enum: [ai, human] }
    Conversation:
      type: object
      required:
        - id
        - orgId
        - channelId
        - channelType
        - contactId
        - contactName
        - externalThreadId
        - subject
        - assigneeId
        - mode
        - unreadCount
        - lastMessageAt
        - lastSnippet
        - lastContentType
        - lastAuthor
        - lastUserId
        - pendingDraftId
        - deleted
        - sourceCampaignId
        - waitingSince
        - needsReplySince
        - remindAt
        - replyWindowEndsAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
        channelType: { $ref: '#/components/schemas/ChannelType' }
        contactId: { type: string, format: uuid }
        contactName: { type: string, description: 'The contact''s displayName.' }
        externalThreadId: { type: string }
        subject: { type: string, description: 'Empty except on e-mail.' }
        assigneeId: { type: string, format: uuid, nullable: true }
        mode: { $ref: '#/components/schemas/ConversationMode' }
        unreadCount: { type: integer }
        lastMessageAt: { type: string, format: date-time }
        lastSnippet: { type: string }
        lastContentType: { $ref: '#/components/schemas/ContentType' }
        lastAuthor:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/MessageAuthor' }]
          description: Null while the conversation has no message.
        lastUserId: { type: string, format: uuid, nullable: true }
        pendingDraftId: { type: string, format: uuid, nullable: true }
        deleted: { type: boolean }
        sourceCampaignId: { type: string, format: uuid, nullable: true }
        waitingSince:
          type: string
          format: date-time
          nullable: true
          description: The time of the oldest unanswered customer message.
        needsReplySince:
          type: string
          format: date-time
          nullable: true
          description: Set while the customer waits, a reminder is due, or only the fallback reply was sent.
        remindAt: { type: string, format: date-time, nullable: true }
        replyWindowEndsAt:
          type: string
          format: date-time
          nullable: true
          description: After this time a person cannot send free text; null when the channel has no window.
        updatedAt:
          type: string
          format: date-time
          description: Server time. Of two copies, the one with the later updatedAt is current.
    ConversationInput:
      type: object
      required: [contactId, channelId]
      properties:
        contactId: { type: string, format: uuid }
        channelId: { type: string, format: uuid }
        subject: { type: string, maxLength: 300 }
    ConversationCounts:
      description: Each count stops at 100.
      type: object
      required: [unread, mine, unassigned, awaitingApproval, needsReply]
      properties:
        unread: { type: integer }
        mine: { type: integer }
        unassigned: { type: integer }
        awaitingApproval: { type: integer }
        needsReply: { type: integer }
    AssignmentInput:
      type: object
      required: [assigneeId]
      properties:
        assigneeId: { type: string, format: uuid, nullable: true }
    ReminderInput:
      type: object
      required: [remindAt]
      properties:
        remindAt: { type: string, format: date-time, nullable: true }
    PresenceState: { type: string, enum: [viewing, typing, left] }
    PresenceInput:
      type: object
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/PresenceState' }
    Presence:
      type: object
      required: [conversationId, userId, state]
      properties:
        conversationId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/PresenceState' }
    MessageKind: { type: string, enum: [message, note, event] }
    MessageDirection: { type: string, enum: [in, out] }
    MessageAuthor: { type: string, enum: [customer, ai, user] }
    MessageStatus: { type: string, enum: [queued, sent, delivered, read, failed] }
    MessageOrigin:
      description: automatic was sent by the AI without approval, echo was typed in the platform's own app, and history was imported.
      type: string
      enum: [live, automatic, echo, campaign, away, history]
    ContentType:
      type: string
      enum:
        - text
        - image
        - video
        - audio
        - voice
        - document
        - sticker
        - location
        - contact
        - story_reply
        - button_reply
        - template
        - unsupported
        - deleted
    MessageActionType:
      type: string
      enum: [reply, react, edit, delete, correct, retry, remove, mark_wrong]
    MessageAction:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/MessageActionType' }
        expiresAt: { type: string, format: date-time }
    AttachmentKind: { type: string, enum: [image, video, audio, voice, document, sticker] }
    AttachmentState: { type: string, enum: [ready, pending, unavailable] }
    Attachment:
      type: object
      required: [kind, state, url, mime, name, sizeBytes]
      properties:
        fileId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AttachmentKind' }
        state: { $ref: '#/components/schemas/AttachmentState' }
        url: { type: string, description: 'Valid for at least a day; empty unless state is ready.' }
        mime: { type: string }
        name: { type: string }
        sizeBytes: { type: integer, format: int64 }
        durationMs: { type: integer }
    Location:
      type: object
      required: [latitude, longitude, name, address]
      properties:
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
        name: { type: string }
        address: { type: string }
    SharedContact:
      type: object
      required: [name, phone]
      properties:
        name: { type: string }
        phone: { type: string }
    AdReferral:
      type: object
      required: [id, headline, url]
      properties:
        id: { type: string, format: uuid }
        headline: { type: string }
        url: { type: string }
    QuotedMessage:
      type: object
      required: [author, userId, text, contentType]
      properties:
        author: { $ref: '#/components/schemas/MessageAuthor' }
        userId: { type: string, format: uuid, nullable: true }
        text: { type: string }
        contentType: { $ref: '#/components/schemas/ContentType' }
    CrmChangeType:
      type: string
      enum: [contact_filled, deal_opened, deal_valued, stage_moved, stage_suggested]
    ContactField: { type: string, enum: [name, company, phone, email, title] }
    CrmChange:
      description: A change that the AI made from chat.
      type: object
      required: [id, type, value, undone]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CrmChangeType' }
        field: { $ref: '#/components/schemas/ContactField' }
        value:
          type: string
          description: The field's value, the deal's title or the stage's name.
        dealId: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/Money' }
        undone: { type: boolean }
    Message:
      description: An item of a conversation's timeline. Items sort by createdAt, then by sequence.
      type: object
      required:
        - id
        - conversationId
        - kind
        - sequence
        - clientId
        - origin
        - userId
        - contentType
        - text
        - attachments
        - replyToId
        - isCorrection
        - externalId
        - reactions
        - actions
        - hasFullText
        - markedWrong
        - editedAt
        - deletedAt
        - removed
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        sequence: { type: integer, format: int64 }
        clientId: { type: string, format: uuid, nullable: true }
        direction:
          description: Present when kind is message.
          allOf: [{ $ref: '#/components/schemas/MessageDirection' }]
        author:
          description: Present when kind is message.
          allOf: [{ $ref: '#/components/schemas/MessageAuthor' }]
        status:
          description: Present when kind is message.
          allOf: [{ $ref: '#/components/schemas/MessageStatus' }]
        origin: { $ref: '#/components/schemas/MessageOrigin' }
        userId: { type: string, format: uuid, nullable: true }
        contentType: { $ref: '#/components/schemas/ContentType' }
        text: { type: string }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        replyToId: { type: string, format: uuid, nullable: true }
        replyTo: { $ref: '#/components/schemas/QuotedMessage' }
        isCorrection: { type: boolean, description: 'The message corrects replyToId.' }
        externalId: { type: string }
        reactions:
          type: object
          additionalProperties: { type: array, items: { type: string } }
          description: User IDs by emoji; the customer appears as "customer".
        failureCode: { $ref: '#/components/schemas/ErrorCode' }
        actions: { type: array, items: { $ref: '#/components/schemas/MessageAction' } }
        location: { $ref: '#/components/schemas/Location' }
        sharedContacts: { type: array, items: { $ref: '#/components/schemas/SharedContact' } }
        ad: { $ref: '#/components/schemas/AdReferral' }
        subject: { type: string }
        hasFullText: { type: boolean }
        markedWrong: { type: boolean }
        crmChange:
          description: Present when kind is event.
          allOf: [{ $ref: '#/components/schemas/CrmChange' }]
        editedAt: { type: string, format: date-time, nullable: true }
        deletedAt: { type: string, format: date-time, nullable: true }
        removed: { type: boolean, description: 'The item has left the timeline.' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    MessageInput:
      description: Needs text, fileIds or template.
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
        text: { type: string, maxLength: 20000 }
        replyToId: { type: string, format: uuid }
        isCorrection: { type: boolean, description: 'Sends the text as a correction of replyToId.' }
        fileIds: { type: array, items: { type: string, format: uuid }, maxItems: 10 }
        template: { $ref: '#/components/schemas/TemplateInput' }
    NoteInput:
      type: object
      required: [clientId, text]
      properties:
        clientId: { type: string, format: uuid }
        text: { type: string, minLength: 1, maxLength: 20000 }
    ReactionInput:
      type: object
      required: [emoji]
      properties:
        emoji: { type: string, minLength: 1, maxLength: 16, nullable: true }
    FullText: { type: object, required: [text], properties: { text: { type: string } } }
    SavedReply:
      type: object
      required: [id, title, text, attachments, createdBy]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        text: { type: string, description: 'The app replaces {name} with the contact''s name.' }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        createdBy: { type: string, format: uuid }
    SavedReplyInput:
      type: object
      required: [title, text]
      properties:
        title: { type: string, minLength: 1, maxLength: 100 }
        text: { type: string, maxLength: 4000 }
        fileIds: { type: array, items: { type: string, format: uuid }, maxItems: 10 }
    DraftState: { type: string, enum: [pending, approved, edited_sent, discarded, superseded] }
    HoldReason:
      description: Why a reply was not sent automatically.
      type: string
      enum:
        - low_confidence
        - no_match
        - language
        - negation
        - several_questions
        - different_number
        - repeated_answer
        - person_requested
        - no_text
        - missing_subject
        - rate_limited
        - ungrounded
        - window_closed
        - suggestion
    Draft:
      type: object
      required:
        - id
        - conversationId
        - inReplyToId
        - text
        - confidence
        - state
        - entryId
        - entryTitle
        - holdReason
        - decidedBy
        - createdAt
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        inReplyToId: { type: string, format: uuid }
        text: { type: string }
        confidence: { type: number, format: double }
        state: { $ref: '#/components/schemas/DraftState' }
        entryId: { type: string, format: uuid, nullable: true }
        entryTitle: { type: string, nullable: true }
        holdReason: { $ref: '#/components/schemas/HoldReason' }
        decidedBy: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
    AnswerChoice:
      type: object
      required: [entryId]
      properties:
        entryId: { type: string, format: uuid }
    AiEventKind: { type: string, enum: [auto_sent, drafted, approved, discarded, crm_update] }
    AiEvent:
      type: object
      required: [id, conversationId, kind, confidence, text, userId, at]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AiEventKind' }
        confidence: { type: number, format: double, nullable: true }
        text: { type: string, description: 'The reply''s text; empty on crm_update.' }
        userId: { type: string, format: uuid, nullable: true }
        crmChange: { $ref: '#/components/schemas/CrmChange' }
        at: { type: string, format: date-time }
    KnowledgeEntry:
      type: object
      required: [id, title, questions, answers, learnedExampleCount, updatedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        questions: { type: array, items: { type: string } }
        answers: { $ref: '#/components/schemas/LocalizedText' }
        learnedExampleCount: { type: integer }
        updatedAt: { type: string, format: date-time }
    KnowledgeEntryInput:
      type: object
      required: [title, questions, answers]
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        questions:
          type: array
          items: { type: string, minLength: 1, maxLength: 1000 }
          minItems: 1
          maxItems: 500
        answers: { $ref: '#/components/schemas/LocalizedText' }
    KnowledgeEntryPatch:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        questions:
          type: array
          items: { type: string, minLength: 1, maxLength: 1000 }
          minItems: 1
          maxItems: 500
        answers: { $ref: '#/components/schemas/LocalizedText' }
    KnowledgeMatch:
      type: object
      required: [entryId, entryTitle, text, confidence, language]
      properties:
        entryId: { type: string, format: uuid, nullable: true }
        entryTitle: { type: string, nullable: true }
        text: { type: string }
        confidence: { type: number, format: double }
        language: { $ref: '#/components/schemas/Locale' }
        holdReason:
          description: Absent when the reply would be sent automatically.
          allOf: [{ $ref: '#/components/schemas/HoldReason' }]
    ThresholdCount:
      type: object
      required: [threshold, sentCount]
      properties:
        threshold: { type: integer }
        sentCount: { type: integer }
    KnowledgeSummary:
      type: object
      required: [entryCount, recentReplyCount, thresholds]
      properties:
        entryCount: { type: integer }
        recentReplyCount: { type: integer }
        thresholds:
          type: array
          items: { $ref: '#/components/schemas/ThresholdCount' }
          description: For each threshold from 50 to 99, how many recent replies would have been sent.
    StarterTopic:
      type: object
      required: [key, title, questions]
      properties:
        key: { type: string }
        title: { type: string }
        questions:
          type: array
          items: { type: string }
          description: Example questions in all five languages.
    QuestionGroup:
      type: object
      required: [questions, count, draftIds, lastAskedAt]
      properties:
        questions:
          type: array
          items: { type: string }
          description: Distinct wordings, most frequent first.
        count: { type: integer }
        draftIds: { type: array, items: { type: string, format: uuid } }
        lastAskedAt: { type: string, format: date-time }
    LearnedExample:
      type: object
      required: [id, entryId, text, positive, createdAt]
      properties:
        id: { type: string, format: uuid }
        entryId: { type: string, format: uuid }
        text: { type: string }
        positive:
          type: boolean
          description: False when the entry was the wrong answer to this text.
        createdAt: { type: string, format: date-time }
    Ad:
      type: object
      required: [id, headline, url, entryId, entryTitle, createdAt]
      properties:
        id: { type: string, format: uuid }
        headline: { type: string }
        url: { type: string }
        entryId: { type: string, format: uuid, nullable: true }
        entryTitle: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    AdPatch:
      type: object
      required: [entryId]
      properties:
        entryId: { type: string, format: uuid, nullable: true }
    ContactSource: { type: string, enum: [chat, card, manual] }
    ContactValue:
      type: object
      required: [field, value]
      properties:
        field: { $ref: '#/components/schemas/ContactField' }
        value: { type: string }
    Contact:
      type: object
      required:
        - id
        - orgId
        - name
        - displayName
        - company
        - phone
        - email
        - title
        - handles
        - otherValues
        - source
        - aiFields
        - optedOut
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        displayName:
          type: string
          description: The name, or else the profile name, company, phone or address.
        company: { type: string }
        phone: { type: string }
        email: { type: string }
        title: { type: string }
        handles:
          type: object
          additionalProperties: { type: string }
          description: Handle by ChannelType.
        otherValues:
          type: array
          items: { $ref: '#/components/schemas/ContactValue' }
          description: Differing values kept from merged contacts.
        source: { $ref: '#/components/schemas/ContactSource' }
        aiFields: { type: array, items: { $ref: '#/components/schemas/ContactField' } }
        optedOut: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ContactInput:
      type: object
      properties:
        name: { type: string, maxLength: 200 }
        company: { type: string, maxLength: 200 }
        phone: { type: string, maxLength: 60 }
        email: { type: string, maxLength: 320 }
        title: { type: string, maxLength: 200 }
        source: { $ref: '#/components/schemas/ContactSource' }
    ContactPatch:
      type: object
      properties:
        name: { type: string, maxLength: 200 }
        company: { type: string, maxLength: 200 }
        phone: { type: string, maxLength: 60 }
        email: { type: string, maxLength: 320 }
        title: { type: string, maxLength: 200 }
        optedOut: { type: boolean }
    ContactFieldInput:
      type: object
      required: [field]
      properties:
        field: { $ref: '#/components/schemas/ContactField' }
    MergeInput:
      type: object
      required: [duplicateId]
      properties:
        duplicateId: { type: string, format: uuid }
    CardFields:
      type: object
      required: [name, company, phone, email, title, raw]
      properties:
        name: { type: string }
        company: { type: string }
        phone: { type: string }
        email: { type: string }
        title: { type: string }
        raw: { type: string }
    Stage:
      type: object
      required: [id, orgId, name, order]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        order: { type: integer }
        defaultKey:
          type: string
          description: new, qualified, proposal or negotiation until the stage is renamed; the app shows its translation.
    StageInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
    PipelineColumn:
      type: object
      required: [stageId, dealCount, totals]
      properties:
        stageId: { type: string, format: uuid }
        dealCount: { type: integer }
        totals: { type: array, items: { $ref: '#/components/schemas/Money' } }
    DealOutcome: { type: string, enum: [open, won, lost] }
    Deal:
      type: object
      required:
        - id
        - orgId
        - contactId
        - contactName
        - conversationId
        - title
        - valueMinor
        - currency
        - stageId
        - outcome
        - sourceChannelType
        - fromChatChangeId
        - suggestedStageId
        - creditedUserId
        - closedAt
        - stageChangedAt
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        contactId: { type: string, format: uuid }
        contactName: { type: string }
        conversationId: { type: string, format: uuid, nullable: true }
        title: { type: string }
        valueMinor: { type: integer, format: int64 }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        stageId: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/DealOutcome' }
        sourceChannelType: { nullable: true, allOf: [{ $ref: '#/components/schemas/ChannelType' }] }
        fromChatChangeId:
          type: string
          format: uuid
          nullable: true
          description: The CrmChange that opened the deal, until a person changes the deal.
        suggestedStageId: { type: string, format: uuid, nullable: true }
        creditedUserId: { type: string, format: uuid, nullable: true }
        ad: { $ref: '#/components/schemas/AdReferral' }
        closedAt: { type: string, format: date-time, nullable: true }
        stageChangedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    DealInput:
      type: object
      required: [contactId, title]
      properties:
        contactId: { type: string, format: uuid }
        conversationId: { type: string, format: uuid, nullable: true }
        title: { type: string, minLength: 1, maxLength: 200 }
        valueMinor: { type: integer, format: int64, minimum: 0, maximum: 1000000000000000 }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        stageId: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/DealOutcome' }
        sourceChannelType: { $ref: '#/components/schemas/ChannelType' }
    DealPatch:
      type: object
      properties:
        title: { type: string, minLength: 1, maxLength: 200 }
        valueMinor: { type: integer, format: int64, minimum: 0, maximum: 1000000000000000 }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        stageId: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/DealOutcome' }
        dismissSuggestion: { type: boolean, description: 'Clears suggestedStageId.' }
    ChangeAuthor: { type: string, enum: [ai, user] }
    StageEventKind: { type: string, enum: [created, moved, won, lost, reopened] }
    StageEvent:
      type: object
      required: [id, dealId, kind, fromStageId, toStageId, toStage, by, userId, at]
      properties:
        id: { type: string, format: uuid }
        dealId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/StageEventKind' }
        fromStageId: { type: string, format: uuid, nullable: true }
        toStageId: { type: string, format: uuid }
        fromStage: { $ref: '#/components/schemas/Stage' }
        toStage: { $ref: '#/components/schemas/Stage' }
        by: { $ref: '#/components/schemas/ChangeAuthor' }
        userId: { type: string, format: uuid, nullable: true }
        at: { type: string, format: date-time }
    DurationStatistic:
      type: object
      required: [medianSeconds, previousMedianSeconds, sampleCount]
      properties:
        medianSeconds: { type: number, format: double, nullable: true }
        previousMedianSeconds: { type: number, format: double, nullable: true }
        sampleCount: { type: integer }
    TrendPoint:
      type: object
      required: [date, medianSeconds]
      properties:
        date: { type: string, format: date }
        medianSeconds: { type: number, format: double, nullable: true }
    ChannelVolume:
      type: object
      required: [channelType, inboundCount, outboundCount]
      properties:
        channelType: { $ref: '#/components/schemas/ChannelType' }
        inboundCount: { type: integer }
        outboundCount: { type: integer }
    ChannelRevenue:
      type: object
      required: [channelType, currency, valueMinor]
      properties:
        channelType: { nullable: true, allOf: [{ $ref: '#/components/schemas/ChannelType' }] }
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        valueMinor: { type: integer, format: int64 }
    TeammateResult:
      type: object
      required: [userId, medianReplySeconds, replyCount, revenue]
      properties:
        userId: { type: string, format: uuid }
        medianReplySeconds: { type: number, format: double, nullable: true }
        replyCount: { type: integer }
        revenue: { type: array, items: { $ref: '#/components/schemas/Money' } }
    StageMovement:
      type: object
      required: [stage, byAiCount, byUserCount]
      properties:
        stage: { $ref: '#/components/schemas/Stage' }
        byAiCount: { type: integer }
        byUserCount: { type: integer }
    FunnelStage:
      type: object
      required: [stage, dealCount]
      properties:
        stage: { $ref: '#/components/schemas/Stage' }
        dealCount: { type: integer }
    Funnel:
      description: What became of the conversations that started in the range.
      type: object
      required: [conversationCount, stages, wonCount, previousConversationCount, previousWonCount]
      properties:
        conversationCount: { type: integer }
        stages: { type: array, items: { $ref: '#/components/schemas/FunnelStage' } }
        wonCount: { type: integer }
        previousConversationCount: { type: integer }
        previousWonCount: { type: integer }
    AiCounts:
      type: object
      required: [autoSentCount, draftedCount, approvedCount, discardedCount, crmUpdateCount]
      properties:
        autoSentCount: { type: integer }
        draftedCount: { type: integer }
        approvedCount: { type: integer }
        discardedCount: { type: integer }
        crmUpdateCount: { type: integer }
    AdResult:
      type: object
      required: [ad, leadCount, revenue]
      properties:
        ad: { $ref: '#/components/schemas/AdReferral' }
        leadCount: { type: integer }
        revenue: { type: array, items: { $ref: '#/components/schemas/Money' } }
    Report:
      description: Fields named previous cover the equally long period before from.
      type: object
      required:
        - from
        - to
        - timeZone
        - firstResponse
        - firstResponseTrend
        - aiReplyTime
        - humanReplyTime
        - messagesByChannel
        - previousMessageCount
        - revenueByChannel
        - previousRevenue
        - teammates
        - stageMovements
        - previousStageMoveCount
        - funnel
        - aiCounts
        - previousAiCounts
        - campaigns
        - ads
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        timeZone: { type: string }
        firstResponse: { $ref: '#/components/schemas/DurationStatistic' }
        firstResponseTrend: { type: array, items: { $ref: '#/components/schemas/TrendPoint' } }
        aiReplyTime: { $ref: '#/components/schemas/DurationStatistic' }
        humanReplyTime: { $ref: '#/components/schemas/DurationStatistic' }
        messagesByChannel: { type: array, items: { $ref: '#/components/schemas/ChannelVolume' } }
        previousMessageCount: { type: integer }
        revenueByChannel: { type: array, items: { $ref: '#/components/schemas/ChannelRevenue' } }
        previousRevenue: { type: array, items: { $ref: '#/components/schemas/Money' } }
        teammates: { type: array, items: { $ref: '#/components/schemas/TeammateResult' } }
        stageMovements: { type: array, items: { $ref: '#/components/schemas/StageMovement' } }
        previousStageMoveCount: { type: integer }
        funnel: { $ref: '#/components/schemas/Funnel' }
        aiCounts: { $ref: '#/components/schemas/AiCounts' }
        previousAiCounts: { $ref: '#/components/schemas/AiCounts' }
        campaigns: { type: array, items: { $ref: '#/components/schemas/Campaign' } }
        ads: { type: array, items: { $ref: '#/components/schemas/AdResult' } }
    AiConversation:
      type: object
      required: [conversationId, contactName, channelType, counts, lastEventAt]
      properties:
        conversationId: { type: string, format: uuid }
        contactName: { type: string }
        channelType: { $ref: '#/components/schemas/ChannelType' }
        counts: { $ref: '#/components/schemas/AiCounts' }
        lastEventAt: { type: string, format: date-time }
    CampaignState: { type: string, enum: [scheduled, sending, completed, cancelled] }
    Audience:
      description: Contacts that match every field given.
      type: object
      properties:
        stageIds: { type: array, items: { type: string, format: uuid }, maxItems: 50 }
        outcome: { $ref: '#/components/schemas/DealOutcome' }
        sourceChannelType: { $ref: '#/components/schemas/ChannelType' }
        activeWithinDays: { type: integer, minimum: 1, maximum: 3650 }
        inactiveForDays: { type: integer, minimum: 1, maximum: 3650 }
    CampaignPreviewInput:
      type: object
      required: [channelId, audience]
      properties:
        channelId: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/Audience' }
        subject: { type: string, maxLength: 300 }
        text: { type: string, maxLength: 4000 }
        template: { $ref: '#/components/schemas/TemplateInput' }
        scheduledAt: { type: string, format: date-time }
    CampaignInput:
      description: The subject, the text and the template's values may hold {name}, {company} and {title}.
      type: object
      required: [name, channelId, audience]
      properties:
        clientId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        channelId: { type: string, format: uuid }
        audience: { $ref: '#/components/schemas/Audience' }
        subject: { type: string, maxLength: 300 }
        text: { type: string, maxLength: 4000 }
        template: { $ref: '#/components/schemas/TemplateInput' }
        scheduledAt: { type: string, format: date-time }
    UnreachableCount:
      type: object
      required: [code, count]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        count: { type: integer }
    CampaignPreview:
      type: object
      required: [reachableCount, unreachable, sampleContactName, sampleText]
      properties:
        reachableCount: { type: integer }
        unreachable: { type: array, items: { $ref: '#/components/schemas/UnreachableCount' } }
        sampleContactName: { type: string }
        sampleText: { type: string }
    Campaign:
      type: object
      required:
        - id
        - orgId
        - name
        - channelId
        - channelType
        - state
        - audience
        - subject
        - text
        - recipientCount
        - sentCount
        - failedCount
        - skippedCount
        - replyCount
        - wonValueMinor
        - currency
        - revenue
        - scheduledAt
        - createdAt
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        channelId: { type: string, format: uuid }
        channelType: { $ref: '#/components/schemas/ChannelType' }
        state: { $ref: '#/components/schemas/CampaignState' }
        audience: { $ref: '#/components/schemas/Audience' }
        subject: { type: string }
        text: { type: string }
        recipientCount: { type: integer }
        sentCount: { type: integer }
        failedCount: { type: integer }
        skippedCount: { type: integer }
        replyCount: { type: integer }
        wonValueMinor:
          type: integer
          format: int64
          description: Won revenue in currency, the organization's default.
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        revenue: { type: array, items: { $ref: '#/components/schemas/Money' } }
        scheduledAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    RealtimeEventType:
      type: string
      enum:
        - ready
        - pong
        - message.new
        - message.updated
        - draft.pending
        - draft.superseded
        - conversation.updated
        - channel.status
        - notification.new
        - presence.updated
        - contact.updated
        - contact.removed
        - deal.updated
        - deal.removed
        - stages.updated
        - user.updated
        - organization.updated
        - saved_replies.updated
        - campaign.updated
    RealtimeEvent:
      description: A WebSocket frame. The first is ready. The part of type before the dot names the field that is set; removed events set removedId, and stages.updated and saved_replies.updated set none. The server closes the socket with code 4001 when the token expires or is revoked, and with another code whenever events may have been lost.
      type: object
      required: [type, at]
      properties:
        type: { $ref: '#/components/schemas/RealtimeEventType' }
        at:
          type: string
          format: date-time
          description: Server time, for the since parameter after a reconnect.
        message: { $ref: '#/components/schemas/Message' }
        draft: { $ref: '#/components/schemas/Draft' }
        conversation: { $ref: '#/components/schemas/Conversation' }
        channel: { $ref: '#/components/schemas/Channel' }
        notification: { $ref: '#/components/schemas/Notification' }
        presence: { $ref: '#/components/schemas/Presence' }
        contact: { $ref: '#/components/schemas/Contact' }
        deal: { $ref: '#/components/schemas/Deal' }
        user: { $ref: '#/components/schemas/User' }
        organization: { $ref: '#/components/schemas/Organization' }
        campaign: { $ref: '#/components/schemas/Campaign' }
        removedId: { type: string, format: uuid }
    UserList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/User' } }
        nextCursor: { type: string, nullable: true }
    CurrencyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Currency' } }
        nextCursor: { type: string, nullable: true }
    CountryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Country' } }
        nextCursor: { type: string, nullable: true }
    NotificationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    ChannelList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Channel' } }
        nextCursor: { type: string, nullable: true }
    TemplateList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Template' } }
        nextCursor: { type: string, nullable: true }
    ConversationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string, nullable: true }
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    SavedReplyList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedReply' } }
        nextCursor: { type: string, nullable: true }
    AiEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AiEvent' } }
        nextCursor: { type: string, nullable: true }
    KnowledgeEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/KnowledgeEntry' } }
        nextCursor: { type: string, nullable: true }
    StarterTopicList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StarterTopic' } }
        nextCursor: { type: string, nullable: true }
    QuestionGroupList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QuestionGroup' } }
        nextCursor: { type: string, nullable: true }
    LearnedExampleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LearnedExample' } }
        nextCursor: { type: string, nullable: true }
    AdList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Ad' } }
        nextCursor: { type: string, nullable: true }
    ContactList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        nextCursor: { type: string, nullable: true }
    StageList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Stage' } }
        nextCursor: { type: string, nullable: true }
    PipelineColumnList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PipelineColumn' } }
        nextCursor: { type: string, nullable: true }
    DealList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Deal' } }
        nextCursor: { type: string, nullable: true }
    StageEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StageEvent' } }
        nextCursor: { type: string, nullable: true }
    AiConversationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AiConversation' } }
        nextCursor: { type: string, nullable: true }
    CampaignList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Campaign' } }
        nextCursor: { type: string, nullable: true }
