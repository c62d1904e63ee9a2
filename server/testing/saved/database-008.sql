-- The example of migration 006 as release 1.0.0 leaves it, at migration 008. Never edit it: every
-- later release must open it. Both accounts have the password "correct horse".

CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
INSERT INTO "kysely_migration" VALUES ('001-accounts', '2027-01-06T09:56:13.517Z');
INSERT INTO "kysely_migration" VALUES ('002-library', '2027-01-06T09:56:13.534Z');
INSERT INTO "kysely_migration" VALUES ('003-curation', '2027-01-06T09:56:13.538Z');
INSERT INTO "kysely_migration" VALUES ('004-armies', '2027-01-06T09:56:13.547Z');
INSERT INTO "kysely_migration" VALUES ('005-leagues', '2027-01-06T09:56:13.550Z');
INSERT INTO "kysely_migration" VALUES ('006-stats', '2027-01-06T09:56:13.560Z');
INSERT INTO "kysely_migration" VALUES ('007-tallies', '2027-01-06T16:31:17.616Z');
INSERT INTO "kysely_migration" VALUES ('008-console-indexes', '2027-01-06T16:31:17.621Z');

CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
INSERT INTO "kysely_migration_lock" VALUES ('migration_lock', 0);

CREATE TABLE "users" ("id" text not null primary key, "email" text not null unique, "passwordHash" text not null, "displayName" text not null, "role" text default 'player' not null, "language" text default 'system' not null, "theme" text default 'system' not null, "adFree" integer default 0 not null, "createdAt" text not null);
INSERT INTO "users" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'ada@example.com', '$2b$10$WyGCgNrj/5a1axwyuPnYkePkhkEWEI.vZuX/Z/Hwq0vWy08b8kg.W', 'Ada', 'player', 'en', 'dark', 1, '2027-03-01T12:00:00.000Z');
INSERT INTO "users" VALUES ('dd1eaf05-2cbf-4e65-893a-c20b0cfaa99c', 'curator@example.com', '$2b$10$ivivcFUaEYIp7DxXusjruelrMOYqiZm3.QNqjP7C5kHrNAwnrRfDO', 'curator', 'curator', 'system', 'system', 0, '2027-03-01T12:00:00.000Z');

CREATE TABLE "sessions" ("tokenHash" text not null primary key, "userId" text not null references "users" ("id") on delete cascade, "expiresAt" text not null);
INSERT INTO "sessions" VALUES ('72011266e54929aac04690ae34c4d206358c1efa6a3b009c2b857e87e0e2cfd5', '0289956c-c8de-4a86-8246-51b93cd19fea', '2027-05-30T12:00:00.000Z');
INSERT INTO "sessions" VALUES ('2a00bccc5035501a4c87832bf1cbb246a036a06f7c036aeaf813dc75e1e58993', 'dd1eaf05-2cbf-4e65-893a-c20b0cfaa99c', '2027-05-30T12:00:00.000Z');

CREATE TABLE "favourites" ("userId" text not null references "users" ("id") on delete cascade, "itemType" text not null, "itemId" text not null, "createdAt" text not null, constraint "favourites_key" primary key ("userId", "itemType", "itemId"));
INSERT INTO "favourites" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'layout', '107c6ed7-c183-4e6a-97cd-e3d5c0983d6e', '2027-03-01T12:00:00.000Z');
INSERT INTO "favourites" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'army', '09aaf6fa-60a7-444d-982f-7618c32b3169', '2027-03-01T12:00:01.000Z');
INSERT INTO "favourites" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'layout', 'bb895978-c4da-4138-94b2-323ece0043c2', '2027-03-01T12:00:02.000Z');

CREATE TABLE "plans" ("userId" text not null references "users" ("id") on delete cascade, "id" text not null, "tool" text not null, "name" text not null, "inputs" text not null, "result" text not null, "updatedAt" text not null, constraint "plans_key" primary key ("userId", "id"));
INSERT INTO "plans" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'cdb9fd8c-999a-4a96-870f-eaa4d8f703c5', 'upgrade', 'Heroes first', '{"way":"list","lists":{"home":[{"id":28000000,"from":1,"to":3,"copies":1},{"seconds":5400}],"builder":[]},"village":null,"halls":{"home":12,"builder":6},"crews":{"home":1,"builder":2},"options":{"base":"home","builders":null,"builderDiscount":0,"researchDiscount":0,"eventDiscount":0,"potions":0,"apprentice":0,"assistant":0,"sleep":null,"utcOffsetMinutes":0,"leftOutGroups":[],"leftOutItems":[],"startAt":1803902400000}}', '{"seconds":27000}', '2027-03-01T12:00:03.000Z');
INSERT INTO "plans" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'be39682e-eb43-4fe6-8e29-baee2b8c279a', 'upgrade', 'Main village', '{"way":"export","lists":{"home":[],"builder":[]},"village":{"takenAt":1803902400000,"home":[{"id":1000000,"level":8,"count":4},{"id":1000001,"level":10,"count":1},{"id":1000002,"level":13,"count":7},{"id":1000003,"level":11,"count":4},{"id":1000004,"level":13,"count":7},{"id":1000005,"level":11,"count":4},{"id":1000006,"level":12,"count":1},{"id":1000007,"level":8,"count":1},{"id":1000008,"level":13,"count":6},{"id":1000009,"level":13,"count":7},{"id":1000010,"level":11,"count":275},{"id":1000011,"level":9,"count":4},{"id":1000012,"level":8,"count":4},{"id":1000013,"level":8,"count":4},{"id":1000014,"level":6,"count":1},{"id":1000015,"level":1,"count":5},{"id":1000019,"level":8,"count":4},{"id":1000020,"level":5,"count":1},{"id":1000021,"level":4,"count":3},{"id":1000023,"level":7,"count":3},{"id":1000024,"level":6,"count":1},{"id":1000026,"level":7,"count":1},{"id":1000027,"level":3,"count":2},{"id":1000028,"level":6,"count":2},{"id":1000029,"level":5,"count":1},{"id":1000032,"level":4,"count":2},{"id":1000064,"level":1,"count":1},{"id":1000070,"level":3,"count":1},{"id":1000071,"level":4,"count":1},{"id":1000093,"level":1,"count":1},{"id":1000106,"level":3,"count":1},{"id":12000000,"level":7,"count":6},{"id":12000001,"level":5,"count":6},{"id":12000002,"level":4,"count":5},{"id":12000005,"level":4,"count":5},{"id":12000006,"level":3,"count":5},{"id":12000008,"level":4,"count":3},{"id":28000000,"level":38,"count":1},{"id":28000001,"level":40,"count":1},{"id":28000006,"level":20,"count":1},{"id":4000000,"level":7,"count":1},{"id":4000001,"level":7,"count":1},{"id":4000002,"level":7,"count":1},{"id":4000003,"level":7,"count":1},{"id":4000004,"level":6,"count":1},{"id":4000005,"level":6,"count":1},{"id":4000006,"level":7,"count":1},{"id":4000007,"level":4,"count":1},{"id":4000008,"level":5,"count":1},{"id":4000009,"level":6,"count":1},{"id":4000010,"level":6,"count":1},{"id":4000011,"level":6,"count":1},{"id":4000012,"level":5,"count":1},{"id":4000013,"level":5,"count":1},{"id":4000015,"level":3,"count":1},{"id":4000017,"level":3,"count":1},{"id":4000022,"level":2,"count":1},{"id":4000023,"level":4,"count":1},{"id":4000024,"level":3,"count":1},{"id":4000195,"level":1,"count":1},{"id":4000196,"level":1,"count":1},{"id":4000197,"level":1,"count":1},{"id":26000000,"level":7,"count":1},{"id":26000001,"level":7,"count":1},{"id":26000002,"level":5,"count":1},{"id":26000003,"level":3,"count":1},{"id":26000005,"level":5,"count":1},{"id":26000009,"level":4,"count":1},{"id":26000010,"level":4,"count":1},{"id":26000011,"level":4,"count":1},{"id":26000016,"level":3,"count":1},{"id":26000017,"level":3,"count":1},{"id":26000028,"level":3,"count":1}],"builder":[],"helpers":{}},"halls":{"home":12,"builder":6},"crews":{"home":5,"builder":2},"options":{"base":"home","builders":null,"builderDiscount":20,"researchDiscount":0,"eventDiscount":0,"potions":0,"apprentice":0,"assistant":0,"sleep":null,"utcOffsetMinutes":0,"leftOutGroups":[],"leftOutItems":[],"startAt":1803902400000}}', '{"seconds":345600}', '2027-03-01T12:00:04.000Z');
INSERT INTO "plans" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', '004a1181-cd33-4b0d-afc1-7f8d07060082', 'medals', 'March bonuses', '{"section":"clan","league":48000012,"position":1,"stars":8,"bonus":false,"held":0,"goal":0,"warSize":15,"warsWon":1,"roster":[{"id":"#29U8890YY","name":"Frostlynx","stars":2,"attacks":2,"missedAttacks":0},{"id":"#2898QPYV9","name":"Galecrow","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2QP9Y2UJ8","name":"Ironboar","stars":6,"attacks":2,"missedAttacks":0},{"id":"#29VCCU9Q2","name":"Mossfox","stars":6,"attacks":2,"missedAttacks":0},{"id":"#28J0GYG2L","name":"Ashhawk","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2Q2UC8G9L","name":"Boltwolf","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2Q9GVP0PU","name":"Cinderbear","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2U9CGL0GG","name":"Dusklynx","stars":6,"attacks":2,"missedAttacks":0},{"id":"#20922JCV9","name":"Embercrow","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2P9QVR898","name":"Frostboar","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2UVVQ00GR","name":"Galefox","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2PGUG80YY","name":"Ironhawk","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2L20PQR9Y","name":"Mosswolf","stars":6,"attacks":2,"missedAttacks":0},{"id":"#20GCRRGPJ","name":"Ashbear","stars":6,"attacks":2,"missedAttacks":0},{"id":"#2JJLRPUQV","name":"Boltlynx","stars":6,"attacks":2,"missedAttacks":0}],"bonusIds":null,"clanTag":"#2PP0","seasonId":"2027-01","playedLeague":null,"ownTag":null,"followsGame":false,"hasOwnRoster":true}', '{"medals":3401}', '2027-03-01T12:00:05.000Z');
INSERT INTO "plans" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'ec513c04-d3ea-4e6d-bc89-2f223fad057b', 'heroEquip', 'Ore for the king', '{"pieces":[{"id":90000001,"current":1,"target":18},{"id":90000022,"current":1,"target":27}],"heroLevels":{"28000000":38}}', '{"shiny":83320,"glowy":5640,"starry":480}', '2027-03-01T12:00:06.000Z');
INSERT INTO "plans" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', '38bdf451-37d9-4cc7-8608-625d8604da56', 'potion', 'Eagle with potions', '{"remaining":"1d 5h","potions":3,"startedAt":"2027-03-01T12:00:00.000Z"}', '{"seconds":7200}', '2027-03-01T12:00:07.000Z');

CREATE TABLE "pictures" ("id" text not null primary key, "createdAt" text not null, "thumb" bytea not null, "large" bytea not null);
INSERT INTO "pictures" VALUES ('8b1471daa30fd5de219bd7ee60cfe280', '2027-03-01T12:00:00.000Z', X'524946466600000057454250565038205a0000005006009d012aa0005a003e9d4ea44e25a423a2208800b01389696ee17490004f6d88bc416cd3823620a8e7b622f105473db117882a39ed88bc340000fefdb7effa4ba5cd73ffc45a5b9ba83479375e696595d039c88e14000000', X'524946467600000057454250565038206a0000005008009d012aa0005a003e9148a14ca5a42322208800b01209696edff02f40bc01fa01fbff29ea0bec05ce00858e97df375736679af1b5e36bc6d78daf1b5e36bc6d78daf1b5e36bc6cb0000fee9077fc1a050003ffe22e9ef0078fc46e469642e2c0348228360400000');

CREATE TABLE "layouts" ("id" text not null primary key, "gameLink" text not null, "level" integer not null, "searchText" text not null, "copyCount" integer default 0 not null, "state" text not null, "version" integer default 1 not null, "publishedAt" text, "lastCopiedAt" text, "updatedAt" text not null, "linkId" text not null unique, "village" text not null, "hall" integer not null, "category" text not null, "title" text not null, "traits" text not null, "credit" text, "pictureId" text references "pictures" ("id"), "pictureSource" text, "checkedAt" text);
INSERT INTO "layouts" VALUES ('bb895978-c4da-4138-94b2-323ece0043c2', 'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAAB0WAAAAMsR-2gyo3vgnBjHrOy_s1LC', 12, 'ring road anti air', 2, 'published', 1, '2027-03-01T12:00:00.000Z', '2027-03-01T12:00:03.000Z', '2027-03-01T12:00:00.000Z', 'TH12:WB:AAB0WAAAAMsR-2gyo3vgnBjHrOy_s1LC', 'main', 12, 'war', 'Ring road', '["anti-air"]', 'Ada', '8b1471daa30fd5de219bd7ee60cfe280', NULL, NULL);
INSERT INTO "layouts" VALUES ('107c6ed7-c183-4e6a-97cd-e3d5c0983d6e', 'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAABrVwAAAH5UsHtWHq6UOV53TFF6fZEK', 12, 'old moat', 0, 'retired', 2, '2027-03-01T12:00:00.000Z', NULL, '2027-03-01T12:00:03.000Z', 'TH12:WB:AABrVwAAAH5UsHtWHq6UOV53TFF6fZEK', 'main', 12, 'farming', 'Old moat', '[]', NULL, NULL, NULL, NULL);
INSERT INTO "layouts" VALUES ('8cb96743-215a-4f01-a401-60c623daac61', 'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAACdpQAAAPRy16hk70eBRRyuY4P-6fsK', 12, 'крепость «ω»', 0, 'published', 1, '2027-03-01T12:00:00.000Z', NULL, '2027-03-01T12:00:00.000Z', 'TH12:WB:AACdpQAAAPRy16hk70eBRRyuY4P-6fsK', 'main', 12, 'trophy', 'Крепость «Ω»', '[]', NULL, NULL, NULL, '2027-03-01T12:00:03.000Z');
INSERT INTO "layouts" VALUES ('1509ba24-06f7-4da5-9f9c-ec7fd0afac02', 'https://link.clashofclans.com/en?action=OpenLayout&id=TH12%3AWB%3AAADONAAAANZ3oYXzMpW5ImbMQ1pbX3dQ', 12, 'curator''s draft', 0, 'draft', 1, NULL, NULL, '2027-03-01T12:00:00.000Z', 'TH12:WB:AADONAAAANZ3oYXzMpW5ImbMQ1pbX3dQ', 'main', 12, 'war', 'Curator''s draft', '[]', NULL, NULL, 'https://pictures.example/draft.png', NULL);

CREATE TABLE "copies" ("day" text not null, "itemId" text not null, "visitor" text not null, "userId" text references "users" ("id") on delete cascade, constraint "copies_key" primary key ("day", "itemId", "visitor"));
INSERT INTO "copies" VALUES ('2027-03-01', 'bb895978-c4da-4138-94b2-323ece0043c2', '0289956c-c8de-4a86-8246-51b93cd19fea', '0289956c-c8de-4a86-8246-51b93cd19fea');
INSERT INTO "copies" VALUES ('2027-03-01', 'bb895978-c4da-4138-94b2-323ece0043c2', 'guest:fe3e16e3-b4c0-47fc-ba68-927151720997', NULL);
INSERT INTO "copies" VALUES ('2027-03-01', '09aaf6fa-60a7-444d-982f-7618c32b3169', '0289956c-c8de-4a86-8246-51b93cd19fea', '0289956c-c8de-4a86-8246-51b93cd19fea');

CREATE TABLE "seeds" ("name" text not null primary key);
INSERT INTO "seeds" VALUES ('layouts');
INSERT INTO "seeds" VALUES ('armies');

CREATE TABLE "tableRows" ("id" text not null primary key, "tableName" text not null, "key" text not null, "value" text not null, "state" text not null, "version" integer not null, constraint "tableRows_key" unique ("tableName", "key"));
INSERT INTO "tableRows" VALUES ('58011302-1a15-4a06-8872-2784152d5054', 'medalRewards', '48000001', '{"id":48000001,"name":"Bronze League III","medals":[46,44,42,40,38,36,34,32],"bonusSize":50,"sizes":[15,30],"guaranteedBonuses":{"15":1,"30":2},"promoted":3,"demoted":0}', 'published', 1);
INSERT INTO "tableRows" VALUES ('17b00e7b-da3d-4610-888f-580050f14e66', 'medalRewards', '48000002', '{"id":48000002,"name":"Bronze League II","medals":[58,56,54,52,50,48,46,44],"bonusSize":51,"sizes":[15,30],"guaranteedBonuses":{"15":1,"30":2},"promoted":3,"demoted":1}', 'retired', 2);

CREATE TABLE "linkReports" ("layoutId" text not null references "layouts" ("id") on delete cascade, "visitor" text not null, "userId" text references "users" ("id") on delete cascade, constraint "linkReports_key" primary key ("layoutId", "visitor"));
INSERT INTO "linkReports" VALUES ('bb895978-c4da-4138-94b2-323ece0043c2', '0289956c-c8de-4a86-8246-51b93cd19fea', '0289956c-c8de-4a86-8246-51b93cd19fea');

CREATE TABLE "armies" ("id" text not null primary key, "gameLink" text not null, "level" integer not null, "searchText" text not null, "copyCount" integer default 0 not null, "state" text not null, "version" integer default 1 not null, "publishedAt" text, "lastCopiedAt" text, "updatedAt" text not null, "name" text not null, "units" text not null, "difficulty" text not null, "purpose" text not null, "notes" text not null);
INSERT INTO "armies" VALUES ('09aaf6fa-60a7-444d-982f-7618c32b3169', 'https://link.clashofclans.com/en?action=CopyArmy&army=h0e0_1i3x6-3x1u36x0-36x1-4x4', 4, 'barch raid barbarian archer wall breaker wizard archer barbarian king', 1, 'published', 1, '2027-03-01T12:00:00.000Z', '2027-03-01T12:00:03.000Z', '2027-03-01T12:00:00.000Z', 'Barch Raid', 'Troops: 36× Barbarian, 36× Archer, 4× Wall Breaker
Heroes: Barbarian King (Barbarian Puppet, Rage Vial)
Clan Castle: 3× Wizard, 3× Archer', 'easy', 'farming', 'Funnel: Barbarians first.
Deploy: Archers behind.');

CREATE TABLE "leagueSeasons" ("clanTag" text not null primary key, "summary" text not null, "readAt" text not null);
INSERT INTO "leagueSeasons" VALUES ('#2PP0LY', '{"id":"2027-03","round":1,"roundCount":1,"isComplete":true,"unreadWars":0,"warSize":3,"position":2,"bestPosition":2,"worstPosition":2,"warsWon":0,"standings":[{"tag":"#2R882UC28","name":"Stone Ravens","stars":16,"destruction":240,"warsWon":1,"position":1,"bestPosition":1,"worstPosition":1},{"tag":"#2PP0LY","name":"Night Lanterns","stars":5,"destruction":220,"warsWon":0,"position":2,"bestPosition":2,"worstPosition":2}],"members":[{"tag":"#29YL9Y9VY","name":"Boltfox","stars":2,"attacks":1,"missedAttacks":0,"mostStars":2},{"tag":"#2JVY9P0PG","name":"Cinderhawk","stars":2,"attacks":1,"missedAttacks":0,"mostStars":2},{"tag":"#20J8JRV0R","name":"Duskwolf","stars":1,"attacks":1,"missedAttacks":0,"mostStars":1}],"leagueId":48000012,"isLeagueReadLate":true}', '2027-03-01T12:00:08.000Z');

CREATE TABLE "follows" ("tag" text not null, "kind" text not null, "id" text not null, "userId" text not null references "users" ("id") on delete cascade, "createdAt" text not null, constraint "follows_key" primary key ("userId", "tag", "kind"));
INSERT INTO "follows" VALUES ('#29YL9Y9VY', 'player', '3cf88171-3431-43da-bfe8-49d5b26b1544', '0289956c-c8de-4a86-8246-51b93cd19fea', '2027-03-01T12:00:08.000Z');
INSERT INTO "follows" VALUES ('#2PP0LY', 'clan', '19178ffc-a559-4ec5-87a5-dea2f466be1a', '0289956c-c8de-4a86-8246-51b93cd19fea', '2027-03-01T12:00:08.000Z');

CREATE TABLE "trackedTags" ("tag" text not null, "kind" text not null, "dueAt" text not null, "name" text, "profile" text, constraint "trackedTags_key" primary key ("tag", "kind"));
INSERT INTO "trackedTags" VALUES ('#29YL9Y9VY', 'player', '2027-03-02T12:00:08.000Z', 'Boltfox', '{"tag":"#29YL9Y9VY","kind":"player","name":"Boltfox","level":211,"townHallLevel":16,"league":{"id":105000033,"name":"Electro League 33"},"clan":{"tag":"#2PP0LY","name":"Night Lanterns"},"trophies":578,"bestTrophies":5166,"warStars":1884,"donations":1256,"donationsReceived":606,"takenAt":"2027-03-01T12:00:08.000Z","stale":null}');
INSERT INTO "trackedTags" VALUES ('#2PP0LY', 'clan', '2027-03-02T12:00:08.000Z', 'Night Lanterns', '{"tag":"#2PP0LY","kind":"clan","name":"Night Lanterns","level":22,"memberCount":3,"trophies":41000,"warLeague":{"id":48000012,"name":"Crystal League I"},"war":{"state":"inWar","round":null,"startTime":"2027-03-01T08:00:08.000Z","endTime":"2027-03-02T08:00:08.000Z","clan":{"tag":"#2PP0LY","name":"Night Lanterns","stars":4,"destruction":66.66666666666667},"opponent":{"tag":"#2C2RVLVL9","name":"Stone Ravens","stars":6,"destruction":80}},"warProblem":null,"league":{"unknown":null},"members":[{"tag":"#29YL9Y9VY","name":"Boltfox","role":"leader","donations":1256,"trophies":578,"leagueStars":2,"gamesPoints":null,"gamesTotal":73000},{"tag":"#2JVY9P0PG","name":"Cinderhawk","role":"coLeader","donations":810,"trophies":330,"leagueStars":2,"gamesPoints":null,"gamesTotal":166800},{"tag":"#20J8JRV0R","name":"Duskwolf","role":"admin","donations":2206,"trophies":765,"leagueStars":1,"gamesPoints":null,"gamesTotal":57450}],"games":{"startedAt":"2027-02-22T08:00:00.000Z","unknown":"noEarlierReading"},"takenAt":"2027-03-01T12:00:08.000Z","stale":null}');

CREATE TABLE "snapshots" ("tag" text not null, "kind" text not null, "takenAt" text not null, "trophies" integer, "warStars" integer, "donations" integer, "donationsReceived" integer, "memberStats" text, constraint "snapshots_key" primary key ("tag", "kind", "takenAt"));
INSERT INTO "snapshots" VALUES ('#29YL9Y9VY', 'player', '2027-03-01T12:00:08.000Z', 578, 1884, 1256, 606, NULL);
INSERT INTO "snapshots" VALUES ('#2PP0LY', 'clan', '2027-03-01T12:00:08.000Z', 41000, NULL, NULL, NULL, '[{"tag":"#29YL9Y9VY","name":"Boltfox","role":"leader","donations":1256,"trophies":578,"leagueStars":2,"gamesPoints":null,"gamesTotal":73000},{"tag":"#2JVY9P0PG","name":"Cinderhawk","role":"coLeader","donations":810,"trophies":330,"leagueStars":2,"gamesPoints":null,"gamesTotal":166800},{"tag":"#20J8JRV0R","name":"Duskwolf","role":"admin","donations":2206,"trophies":765,"leagueStars":1,"gamesPoints":null,"gamesTotal":57450}]');

CREATE TABLE "reminders" ("userId" text not null references "users" ("id") on delete cascade, "id" text not null, "type" text not null, "clanTag" text, "clanName" text, "opponentName" text, "round" integer, "fireAt" text not null, "leadMinutes" integer not null, "state" text not null, constraint "reminders_key" primary key ("userId", "id"));
INSERT INTO "reminders" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', '2a70d5f6-5327-4061-abe1-e9d3dc26f3ea', 'war', '#2PP0LY', 'Night Lanterns', 'Stone Ravens', NULL, '2027-03-02T07:00:08.000Z', 60, 'scheduled');
INSERT INTO "reminders" VALUES ('0289956c-c8de-4a86-8246-51b93cd19fea', 'b1d25758-cad6-4ddc-8281-2bc1c75f4724', 'shield', NULL, NULL, NULL, NULL, '2027-03-01T11:00:00.000Z', 30, 'sent');

CREATE TABLE "layoutsTallies" ("village" text not null, "level" integer not null, "category" text not null, "count" integer not null, "revision" integer not null, constraint "layoutsTallies_key" primary key ("village", "level", "category"));
INSERT INTO "layoutsTallies" VALUES ('main', 12, 'trophy', 1, 1);
INSERT INTO "layoutsTallies" VALUES ('main', 12, 'war', 1, 1);

CREATE TABLE "armiesTallies" ("level" integer not null, "difficulty" text not null, "purpose" text not null, "count" integer not null, "revision" integer not null, constraint "armiesTallies_key" primary key ("level", "difficulty", "purpose"));
INSERT INTO "armiesTallies" VALUES (4, 'easy', 'farming', 1, 1);

CREATE INDEX "sessions_userId" on "sessions" ("userId");
CREATE INDEX "layouts_state_publishedAt_id" on "layouts" ("state", "publishedAt", "id");
CREATE INDEX "layouts_state_village_level_category_publishedAt_id" on "layouts" ("state", "village", "level", "category", "publishedAt", "id");
CREATE INDEX "layouts_state_village_level_category_copyCount_publishedAt_id" on "layouts" ("state", "village", "level", "category", "copyCount", "publishedAt", "id");
CREATE INDEX "layouts_village_level_state_publishedAt_id_searchText" on "layouts" ("village", "level", "state", "publishedAt", "id", "searchText");
CREATE INDEX "layouts_village_level_state_copyCount_publishedAt_id_searchText" on "layouts" ("village", "level", "state", "copyCount", "publishedAt", "id", "searchText");
CREATE INDEX "copies_userId" on "copies" ("userId");
CREATE INDEX "layouts_pictureId" on "layouts" ("pictureId");
CREATE INDEX "linkReports_userId" on "linkReports" ("userId");
CREATE INDEX "armies_state_publishedAt_id" on "armies" ("state", "publishedAt", "id");
CREATE INDEX "armies_state_copyCount_publishedAt_id" on "armies" ("state", "copyCount", "publishedAt", "id");
CREATE INDEX "armies_state_level_publishedAt_id" on "armies" ("state", "level", "publishedAt", "id");
CREATE INDEX "armies_state_level_copyCount_publishedAt_id" on "armies" ("state", "level", "copyCount", "publishedAt", "id");
CREATE INDEX "armies_state_level_difficulty_publishedAt_id" on "armies" ("state", "level", "difficulty", "publishedAt", "id");
CREATE INDEX "armies_state_level_difficulty_copyCount_publishedAt_id" on "armies" ("state", "level", "difficulty", "copyCount", "publishedAt", "id");
CREATE INDEX "leagueSeasons_readAt" on "leagueSeasons" ("readAt");
CREATE INDEX "follows_tag_kind" on "follows" ("tag", "kind");
CREATE INDEX "trackedTags_dueAt" on "trackedTags" ("dueAt");
CREATE INDEX "snapshots_takenAt" on "snapshots" ("takenAt");
CREATE TRIGGER layouts_insert_tally after insert  on layouts for each row begin 
        insert into "layoutsTallies"
        select village,level,category, +count(*), 1 from (select new.state as state,new.village as village,new.level as level,new.category as category) as changed where state = 'published' group by village,level,category
        on conflict (village,level,category) do update
        set count = "layoutsTallies".count + excluded.count, revision = "layoutsTallies".revision + 1; end;
CREATE TRIGGER layouts_update_tally after update of state, "searchText", village,level,category on layouts for each row begin 
        insert into "layoutsTallies"
        select village,level,category, -count(*), 1 from (select old.state as state,old.village as village,old.level as level,old.category as category) as changed where state = 'published' group by village,level,category
        on conflict (village,level,category) do update
        set count = "layoutsTallies".count + excluded.count, revision = "layoutsTallies".revision + 1;
        insert into "layoutsTallies"
        select village,level,category, +count(*), 1 from (select new.state as state,new.village as village,new.level as level,new.category as category) as changed where state = 'published' group by village,level,category
        on conflict (village,level,category) do update
        set count = "layoutsTallies".count + excluded.count, revision = "layoutsTallies".revision + 1; end;
CREATE TRIGGER layouts_delete_tally after delete  on layouts for each row begin 
        insert into "layoutsTallies"
        select village,level,category, -count(*), 1 from (select old.state as state,old.village as village,old.level as level,old.category as category) as changed where state = 'published' group by village,level,category
        on conflict (village,level,category) do update
        set count = "layoutsTallies".count + excluded.count, revision = "layoutsTallies".revision + 1; end;
CREATE TRIGGER armies_insert_tally after insert  on armies for each row begin 
        insert into "armiesTallies"
        select level,difficulty,purpose, +count(*), 1 from (select new.state as state,new.level as level,new.difficulty as difficulty,new.purpose as purpose) as changed where state = 'published' group by level,difficulty,purpose
        on conflict (level,difficulty,purpose) do update
        set count = "armiesTallies".count + excluded.count, revision = "armiesTallies".revision + 1; end;
CREATE TRIGGER armies_update_tally after update of state, "searchText", level,difficulty,purpose on armies for each row begin 
        insert into "armiesTallies"
        select level,difficulty,purpose, -count(*), 1 from (select old.state as state,old.level as level,old.difficulty as difficulty,old.purpose as purpose) as changed where state = 'published' group by level,difficulty,purpose
        on conflict (level,difficulty,purpose) do update
        set count = "armiesTallies".count + excluded.count, revision = "armiesTallies".revision + 1;
        insert into "armiesTallies"
        select level,difficulty,purpose, +count(*), 1 from (select new.state as state,new.level as level,new.difficulty as difficulty,new.purpose as purpose) as changed where state = 'published' group by level,difficulty,purpose
        on conflict (level,difficulty,purpose) do update
        set count = "armiesTallies".count + excluded.count, revision = "armiesTallies".revision + 1; end;
CREATE TRIGGER armies_delete_tally after delete  on armies for each row begin 
        insert into "armiesTallies"
        select level,difficulty,purpose, -count(*), 1 from (select old.state as state,old.level as level,old.difficulty as difficulty,old.purpose as purpose) as changed where state = 'published' group by level,difficulty,purpose
        on conflict (level,difficulty,purpose) do update
        set count = "armiesTallies".count + excluded.count, revision = "armiesTallies".revision + 1; end;
CREATE INDEX "layouts_updatedAt_id" on "layouts" ("updatedAt", "id", "searchText");
CREATE INDEX "layouts_state_updatedAt_id_searchText" on "layouts" ("state", "updatedAt", "id", "searchText");
CREATE INDEX "armies_updatedAt_id" on "armies" ("updatedAt", "id", "searchText");
CREATE INDEX "armies_state_updatedAt_id_searchText" on "armies" ("state", "updatedAt", "id", "searchText");
CREATE INDEX "layouts_state_copyCount_publishedAt_id" on "layouts" ("state", "copyCount", "publishedAt", "id", "lastCopiedAt", "checkedAt");
CREATE INDEX "layouts_without_picture" on "layouts" ("state", "copyCount", "publishedAt", "id") where "pictureId" is null;
