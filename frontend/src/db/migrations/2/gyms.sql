CREATE TABLE gyms (
  id text PRIMARY KEY NOT NULL,
  name text NOT NULL,
  equipment text NOT NULL,
  gear text,
  weights text NOT NULL
);

-- The profile's preset and the listed weights become the usual gym.
INSERT INTO gyms
SELECT id, 'My gym', equipment, NULL,
  coalesce((SELECT value FROM preferences WHERE name = 'ownEquipment'), '{"unit":"' || unit || '"}')
FROM profiles;
DELETE FROM preferences WHERE name = 'ownEquipment';

ALTER TABLE profiles ADD COLUMN gym_id text NOT NULL DEFAULT '';
ALTER TABLE profiles ADD COLUMN spare text NOT NULL DEFAULT '[]';
UPDATE profiles SET gym_id = id;

UPDATE programmes SET memory = json_set(memory, '$.edits', json('{"changed":{},"removed":[],"added":[]}'));
