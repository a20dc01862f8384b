rules_version = '2';

// A client can reach only its own saved places and their tombstones. Every other document,
// including users/{uid}, link codes and the station index, has no rule and is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function getPlacePath(id) {
        return /databases/$(database)/documents/users/$(uid)/places/$(id);
      }

      function getTombstonePath(id) {
        return /databases/$(database)/documents/users/$(uid)/deletions/$(id);
      }

      function hasExactFields(data, fields) {
        return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
      }

      function isText(value, maxLength) {
        return value is string && value.size() >= 1 && value.size() <= maxLength;
      }

      function isInRange(value, limit) {
        return value is number && value >= -limit && value <= limit;
      }

      // updatedAt is a fixed-width UTC string, so string order equals time order.
      function isValidVersion(data, id) {
        return id in ['home', 'work']
          && data.id == id
          && data.updatedAt is string
          && data.updatedAt.matches(
            '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3])(:[0-5][0-9]){2}[.][0-9]{3}Z'
          );
      }

      function isValidPlace(data, id) {
        return hasExactFields(data, ['id', 'label', 'name', 'lat', 'lon', 'stopId', 'updatedAt'])
          && isValidVersion(data, id)
          && isText(data.label, 20)
          && isText(data.name, 200)
          && isInRange(data.lat, 90)
          && isInRange(data.lon, 180)
          && (data.stopId == null
            || (data.stopId is string && data.stopId.matches('[A-Za-z0-9]{1,32}')));
      }

      function isLaterThan(updatedAt, documentPath) {
        return !exists(documentPath) || updatedAt > get(documentPath).data.updatedAt;
      }

      function isLatestVersion(data, id) {
        return isLaterThan(data.updatedAt, getPlacePath(id))
          && isLaterThan(data.updatedAt, getTombstonePath(id));
      }

      match /places/{id} {
        allow read: if isOwner();
        allow create, update: if isOwner()
          && isValidPlace(request.resource.data, id)
          && isLatestVersion(request.resource.data, id);
        // The same batch must write a tombstone.
        allow delete: if isOwner() && isLatestVersion(getAfter(getTombstonePath(id)).data, id);
      }

      match /deletions/{id} {
        allow read: if isOwner();
        allow create, update: if isOwner()
          && hasExactFields(request.resource.data, ['id', 'updatedAt'])
          && isValidVersion(request.resource.data, id)
          && isLatestVersion(request.resource.data, id)
          && !existsAfter(getPlacePath(id));
      }
    }
  }
}
