rules_version = '2';

// An account record holds the plan and the credits, so only the server may read or write it. The Admin SDK
// is not subject to these rules. Every client is denied, the record's owner included.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
