rules_version = '2';

// Whatever has no rule here is for the Cloud Functions only.
service cloud.firestore {
    match /databases/{database}/documents {

        // Callers

        function isUser() {
            return request.auth != null && !('hubId' in request.auth.token);
        }

        function isSelf(userId) {
            return isUser() && request.auth.uid == userId;
        }

        // Removing a phone revokes refresh tokens, but an ID token stays valid for up to an hour.
        function hasCurrentSignIn() {
            return isUser() && request.auth.token.auth_time
                >= get(/databases/$(database)/documents/users/$(request.auth.uid)).data.minAuthTimeSeconds;
        }

        function getMembership(networkId, userId) {
            return get(/databases/$(database)/documents/networks/$(networkId)/memberships/$(userId)).data;
        }

        function isMember(networkId) {
            return hasCurrentSignIn() && getMembership(networkId, request.auth.uid).status == 'active';
        }

        function isOwner(networkId) {
            return isMember(networkId) && getMembership(networkId, request.auth.uid).role == 'owner';
        }

        function isUnexpired(membership) {
            return membership.accessExpiresAt == null || request.time < membership.accessExpiresAt;
        }

        function hasAccessMode(networkId, accessMode) {
            return isMember(networkId)
                && getMembership(networkId, request.auth.uid).accessMode == accessMode
                && isUnexpired(getMembership(networkId, request.auth.uid));
        }

        function hasHubToken(networkId) {
            return request.auth != null && request.auth.token.get('networkId', null) == networkId;
        }

        function getHub(networkId, hubId) {
            return get(/databases/$(database)/documents/networks/$(networkId)/hubs/$(hubId)).data;
        }

        function isHubActive(networkId, hubId) {
            return getHub(networkId, hubId).status == 'active';
        }

        // A reset gateway keeps its hubId, so only the key tells its tokens from those of its earlier registration.
        function isHub(networkId) {
            return hasHubToken(networkId)
                && isHubActive(networkId, request.auth.token.hubId)
                && getHub(networkId, request.auth.token.hubId).publicKey == request.auth.token.publicKey;
        }

        // Shapes. Rules cannot iterate over a list, so the app and the hub validate conditions and actions.

        function changesOnly(fieldNames) {
            return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
        }

        function isText(value, maxLength) {
            return value is string && value.trim().size() > 0 && value.size() <= maxLength;
        }

        function isList(value, maxLength) {
            return value is list && value.size() <= maxLength;
        }

        function isCount(value) {
            return value is int && value >= 0;
        }

        function isMinutes(value) {
            return isCount(value) && value <= 1440;
        }

        function isTimeOfDay(value) {
            return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
        }

        function isWeekdays(value) {
            return isList(value, 7) && value.size() > 0 && value.hasOnly([0, 1, 2, 3, 4, 5, 6]);
        }

        function isValidPreferences(preferences) {
            return preferences.keys().hasOnly(['temperatureUnit', 'notifications', 'requiresBiometricUnlock'])
                && preferences.get('temperatureUnit', 'C') in ['C', 'F']
                && preferences.get('notifications', {}).size() <= 20
                && preferences.get('notifications', {}).values().hasOnly([true, false])
                && preferences.get('requiresBiometricUnlock', false) is bool;
        }

        function isValidZone(zone) {
            return zone.keys().hasOnly(['id', 'networkId', 'name', 'order', 'icon'])
                && isText(zone.name, 30)
                && zone.order is int
                && (!('icon' in zone) || isText(zone.icon, 30));
        }

        function isValidScene(scene) {
            return isText(scene.name, 40) && isList(scene.actions, 50);
        }

        function isValidSchedule(schedule) {
            return isWeekdays(schedule.days)
                && (schedule.get('sunEvent', null) in ['sunrise', 'sunset'] || isTimeOfDay(schedule.time));
        }

        function isValidWindow(window) {
            return isWeekdays(window.days)
                && isTimeOfDay(window.startTime)
                && isTimeOfDay(window.endTime)
                && window.startTime != window.endTime;
        }

        function canRun(rule) {
            return (rule.actions.size() > 0 || rule.get('shouldNotifyOwner', false))
                && (rule.conditions.size() > 0
                    || (rule.get('schedule', null) != null && rule.get('hysteresisMin', 0) == 0));
        }

        function isValidRule(rule) {
            let schedule = rule.get('schedule', null);
            let activeWindow = rule.get('activeWindow', null);
            let delayMin = rule.get('delayMin', 0);
            let hysteresisMin = rule.get('hysteresisMin', 0);
            return isText(rule.name, 40)
                && rule.get('lastFiredAt', null) == null
                && isList(rule.conditions, 20)
                && isList(rule.actions, 50)
                && rule.get('conditionJoin', 'all') in ['all', 'any']
                && isMinutes(delayMin)
                && isMinutes(hysteresisMin)
                && (delayMin == 0 || hysteresisMin == 0)
                && (schedule == null || isValidSchedule(schedule))
                && (activeWindow == null || (schedule == null && isValidWindow(activeWindow)))
                && rule.enabled is bool
                && (!rule.enabled || canRun(rule));
        }

        // `expiresAt` comes from the sender's clock, which may be wrong, so its bound is generous.
        function isValidRelayMessage(message) {
            return message.keys().hasOnly(['msgId', 'networkId', 'type', 'ts', 'senderId', 'recipientId',
                    'sessionId', 'sequenceNumber', 'receivedCount', 'expiresAt', 'value'])
                && isText(message.msgId, 128)
                && isText(message.sessionId, 128)
                && isCount(message.sequenceNumber)
                && isCount(message.get('receivedCount', 0))
                && message.ts == request.time
                && message.expiresAt > request.time
                && message.expiresAt < request.time + duration.value(2, 'd')
                && message.value is bytes
                && message.value.size() <= 65536;
        }

        // Collections

        // A revoked sign-in still reads its profile and memberships, from which the app learns of the revocation.
        match /users/{userId} {
            allow get: if isSelf(userId);
            allow update: if isSelf(userId)
                && hasCurrentSignIn()
                && changesOnly(['displayName', 'preferences'])
                && isText(request.resource.data.displayName, 40)
                && isValidPreferences(request.resource.data.preferences);
        }

        match /{parentPath=**}/memberships/{userId} {
            allow list: if isSelf(resource.data.userId);
        }

        match /{parentPath=**}/clientKeys/{publicKey} {
            allow read: if isSelf(resource.data.userId) && hasCurrentSignIn();
        }

        match /invites/{code} {
            allow read: if isOwner(resource.data.networkId);
        }

        match /addOns/{addOnId} {
            allow read: if isUser() || isHub(request.auth.token.networkId);
        }

        match /networks/{networkId} {
            function isOwnerWrite(documentId) {
                return isOwner(networkId)
                    && request.resource.data.get('id', documentId) == documentId
                    && request.resource.data.get('networkId', networkId) == networkId;
            }

            function isRelayParty(partyId) {
                return (isSelf(partyId) && isMember(networkId))
                    || (isHub(networkId) && request.auth.token.hubId == partyId);
            }

            function hasValidRecipient(message) {
                return isUser()
                    ? message.type == 'command' && isHubActive(networkId, message.recipientId)
                    : message.type == 'state' && getMembership(networkId, message.recipientId).status == 'active';
            }

            allow get: if isHub(networkId) || isMember(networkId);
            allow update: if isOwner(networkId) && changesOnly(['name']) && isText(request.resource.data.name, 40);

            match /memberships/{userId} {
                allow get: if isSelf(userId);
                allow read: if isHub(networkId) || isOwner(networkId);
            }

            match /zones/{zoneId} {
                allow get: if hasAccessMode(networkId, 'zones')
                    && zoneId in getMembership(networkId, request.auth.uid).zoneIds;
                allow read: if isHub(networkId) || hasAccessMode(networkId, 'all');
                allow create, update: if isOwnerWrite(zoneId) && isValidZone(request.resource.data);
                allow delete: if isOwner(networkId);
            }

            match /scenes/{sceneId} {
                allow read: if isHub(networkId) || hasAccessMode(networkId, 'all');
                allow create, update: if isOwnerWrite(sceneId) && isValidScene(request.resource.data);
                allow delete: if isOwner(networkId);
            }

            match /rules/{ruleId} {
                allow read: if isHub(networkId) || hasAccessMode(networkId, 'all');
                allow create, update: if isOwnerWrite(ruleId) && isValidRule(request.resource.data);
                allow delete: if isOwner(networkId);
            }

            match /hubs/{hubId} {
                allow read: if isHub(networkId) || isMember(networkId);
            }

            match /clientKeys/{publicKey} {
                allow read: if isHub(networkId) || isOwner(networkId);
            }

            match /installations/{addOnId} {
                allow read: if isHub(networkId) || isOwner(networkId);
            }

            match /relay/{messageId} {
                allow read: if isRelayParty(resource.data.recipientId) || isRelayParty(resource.data.senderId);
                allow create: if isRelayParty(request.resource.data.senderId)
                    && request.resource.data.networkId == networkId
                    && hasValidRecipient(request.resource.data)
                    && isValidRelayMessage(request.resource.data);
                // The TTL policy may have deleted the message first.
                allow delete: if resource == null
                    ? isHub(networkId) || isMember(networkId)
                    : isRelayParty(resource.data.senderId);
            }
        }
    }
}
