rules_version = '2';

// A collection or method without an `allow` is for the server only.
service cloud.firestore {
  match /databases/{database}/documents {
    // Anyone can create a Firebase account. The server sets `member` after it verified a code.
    function isMember() {
      return request.auth != null && request.auth.token.get('member', false) == true;
    }

    function isUser(userId) {
      return isMember() && request.auth.uid == userId;
    }

    function isAmong(userIds) {
      return isMember() && request.auth.uid in userIds;
    }

    function getDevice(deviceId) {
      return get(/databases/$(database)/documents/devices/$(deviceId)).data;
    }

    function canReadDevice(device) {
      return isUser(device.ownerId) || isAmong(device.guestIds);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactFields(data, fields) {
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    // Counts code points, as the app does. `size()` alone counts an emoji as two characters.
    function isText(value, minLength, maxLength) {
      return value is string && isInRange(value.replace('(?s).', '_').size(), minLength, maxLength);
    }

    function isUuid(id) {
      return id.matches('[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}');
    }

    match /users/{userId} {
      function isValidUser(user) {
        return isText(user.username, 1, 40)
          && (user.company == null || isText(user.company, 1, 80))
          && user.language in ['en', 'zh']
          && (user.alarmsReadUntil == null || user.alarmsReadUntil is timestamp);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['username', 'company', 'language', 'alarmsReadUntil'])
        && isValidUser(request.resource.data);
    }

    match /devices/{deviceId} {
      function isValidLocation(device) {
        return (device.lat == null && device.lng == null && device.pinned == false)
          || (isInRange(device.lat, -90, 90) && isInRange(device.lng, -180, 180));
      }

      function isValidVncAddress(address) {
        return hasExactFields(address, ['host', 'port'])
          && address.host.matches('[a-z0-9.-]{1,253}')
          && address.port is int && isInRange(address.port, 1, 65535);
      }

      function isValidDevice(device) {
        return isText(device.name, 1, 60)
          && isText(device.notes, 0, 2000)
          && device.pushEnabled is bool
          && device.pinned is bool
          && isValidLocation(device)
          && (device.vncAddress == null || isValidVncAddress(device.vncAddress));
      }

      allow read: if canReadDevice(resource.data);
      allow update: if isUser(resource.data.ownerId)
        && changesOnly(['name', 'notes', 'pushEnabled', 'lat', 'lng', 'pinned', 'vncAddress'])
        && isValidDevice(request.resource.data);
    }

    match /shares/{shareId} {
      allow read: if isUser(resource.data.guestId) || isUser(resource.data.ownerId);
    }

    match /groups/{groupId} {
      function isValidGroup(group) {
        return hasExactFields(group, ['userId', 'name'])
          && isUser(group.userId)
          && isText(group.name, 1, 30);
      }

      allow read: if isUser(resource.data.userId);
      allow create: if isUuid(groupId) && isValidGroup(request.resource.data);
      allow update: if isUser(resource.data.userId) && isValidGroup(request.resource.data);
    }

    match /groupMembers/{memberId} {
      allow read: if isUser(resource.data.userId);
    }

    match /alarms/{alarmId} {
      allow read: if isAmong(resource.data.recipientIds);
    }

    match /alarmReads/{readId} {
      function isValidAlarmRead(alarmRead) {
        return hasExactFields(alarmRead, ['userId', 'alarmId', 'raisedAt'])
          && isUser(alarmRead.userId)
          && isUuid(alarmRead.alarmId)
          && readId == alarmRead.userId + '_' + alarmRead.alarmId
          && alarmRead.raisedAt is timestamp;
      }

      allow read, delete: if isUser(resource.data.userId);
      allow create, update: if isValidAlarmRead(request.resource.data);
    }

    match /projects/{projectId} {
      function isValidProject(project) {
        return hasExactFields(project, ['userId', 'name', 'version', 'downloadedAt', 'previewUrl'])
          && isUser(project.userId)
          && isText(project.name, 1, 80)
          && isText(project.version, 1, 32)
          && project.downloadedAt is timestamp
          && project.previewUrl.size() <= 400000
          && project.previewUrl.matches('(https://|data:image/(png|jpeg|webp);base64,).+');
      }

      allow read, delete: if isUser(resource.data.userId);
      allow create: if isUuid(projectId) && isValidProject(request.resource.data);
      allow update: if isUser(resource.data.userId) && isValidProject(request.resource.data);
    }

    match /vncSessions/{deviceId} {
      allow get: if isMember() && canReadDevice(getDevice(deviceId));
    }

    match /activity/{activityId} {
      allow read: if isMember() && isUser(getDevice(resource.data.deviceId).ownerId);
    }
  }
}
