rules_version = '2';

// A client writes only the profile of its own user document and the name of a project that it
// owns. Everything else is written by Cloud Functions, which bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives the revocation of its session by up to an hour.
    function hasValidSession() {
      let userPath = /databases/$(database)/documents/users/$(request.auth.uid);
      return !exists(userPath)
        || request.auth.token.auth_time >= get(userPath).data.sessionsRevokedAt;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && hasValidSession();
    }

    function isMember(project) {
      return request.auth != null && request.auth.uid in project.memberIds && hasValidSession();
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isValidName(name) {
      return name is string && name.trim().size() > 0 && name.size() <= 60;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && getChangedKeys().hasOnly(['displayName', 'locale'])
        && (!('displayName' in getChangedKeys()) || isValidName(request.resource.data.displayName))
        && request.resource.data.locale in ['en', 'sv', 'de', 'fr', 'es', 'it', 'pt', 'ja', 'ko'];
    }

    match /projects/{projectId} {
      function getProject() {
        return get(/databases/$(database)/documents/projects/$(projectId)).data;
      }

      function canReadContents() {
        return isMember(getProject()) && getProject().deletedAt == null;
      }

      function isOwner() {
        return request.auth.uid == getProject().ownerId;
      }

      allow read: if isMember(resource.data);
      allow update: if isUser(resource.data.ownerId)
        && resource.data.deletedAt == null
        && getChangedKeys().hasOnly(['name'])
        && isValidName(request.resource.data.name);

      match /records/{recordId} {
        allow read: if canReadContents();
      }

      match /history/{itemId} {
        allow read: if canReadContents();
      }

      match /photos/{photoId} {
        allow read: if canReadContents();
      }

      match /memberships/{membershipId} {
        allow read: if canReadContents() && (isOwner() || resource.data.accepted == true);
      }

      match /schemaVersions/{versionId} {
        allow get: if canReadContents() && (isOwner() || resource.data.publishedAt != null);
        allow list: if canReadContents() && isOwner();
      }

      match /chatMessages/{messageId} {
        allow read: if canReadContents() && isOwner();
      }
    }
  }
}
