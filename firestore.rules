rules_version = '2';

// Clients write only their personal documents. Shared data changes through the applyMutations
// callable, and organisations, users, members and secrets through the Admin SDK.
// A path without a rule here, such as totpSecrets, is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // Mirrors isTokenCurrent in domain/twoFactor.js.
    function isTokenCurrent(user) {
      return 'twoFactorVersion' in request.auth.token
        ? request.auth.token.twoFactorVersion == user.get('twoFactorVersion', 0)
        : user.get('twoFactorEnabled', false) == false;
    }

    // Membership is read from the user document, not from a claim, so removal applies at once.
    function isMember(orgId) {
      return request.auth != null && isTokenCurrent(getUser()) && orgId in getUser().orgIds;
    }

    function isOwner(data) {
      return isUser(data.userId) && isMember(data.orgId);
    }

    // A transaction reads a personal document before it creates it.
    function isOwnMissingDocument(documentId) {
      return resource == null
        && request.auth != null
        && documentId[0:request.auth.uid.size() + 1] == request.auth.uid + '_'
        && isTokenCurrent(getUser());
    }

    // The version is not compared with the stored one: concurrent transactions would fail as
    // permission-denied, which the SDK does not retry.
    function hasSyncFields(data) {
      return data.version is int && data.version > 0 && data.updatedAt == request.time;
    }

    function isPersonalWrite(documentId, idSuffix, fieldNames) {
      let data = request.resource.data;
      return isOwner(data)
        && (resource == null || (isUser(resource.data.userId) && resource.data.orgId == data.orgId))
        && idSuffix is string && idSuffix.size() > 0
        && documentId == request.auth.uid + '_' + idSuffix
        && data.keys().hasOnly(fieldNames.concat(['userId', 'orgId', 'version', 'updatedAt']))
        && hasSyncFields(data);
    }

    // Readable without the second factor, so that the app can learn that a code is required.
    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /organisations/{orgId} {
      allow get: if isMember(orgId);
    }

    match /cases/{caseId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /tags/{tagId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /scanEvents/{eventId} {
      allow read: if isMember(resource.data.orgId);
    }

    // The recursive wildcard admits collection-group queries.
    match /{parentPath=**}/members/{userId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/vitals/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/demographics/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/service/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/intake/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/notes/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/tasks/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/family/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/messages/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /{parentPath=**}/auditEvents/{documentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data);
      allow update: if isOwner(resource.data)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['read', 'version', 'updatedAt'])
        && request.resource.data.read is bool
        && hasSyncFields(request.resource.data);
    }

    match /pins/{pinId} {
      allow get: if isOwnMissingDocument(pinId);
      allow read: if isOwner(resource.data);
      allow create, update:
        if isPersonalWrite(pinId, request.resource.data.caseId, ['caseId', 'pinnedAt', 'isDeleted'])
        && request.resource.data.isDeleted is bool
        && (request.resource.data.get('pinnedAt', null) is timestamp
          || (request.resource.data.isDeleted && request.resource.data.get('pinnedAt', null) == null));
    }

    match /readMarkers/{markerId} {
      allow get: if isOwnMissingDocument(markerId);
      allow read: if isOwner(resource.data);
      allow create, update:
        if isPersonalWrite(markerId, request.resource.data.caseId, ['caseId', 'readNoteCount'])
        && request.resource.data.readNoteCount is int
        && request.resource.data.readNoteCount >= 0;
    }

    match /preferences/{preferenceId} {
      allow get: if isOwnMissingDocument(preferenceId);
      allow read: if isOwner(resource.data);
      allow create, update:
        if isPersonalWrite(preferenceId, request.resource.data.orgId, ['mutedKinds'])
        && request.resource.data.mutedKinds is list
        && request.resource.data.mutedKinds.size() <= 4
        && request.resource.data.mutedKinds.hasOnly(['mention', 'tag', 'family_message', 'task']);
    }
  }
}
