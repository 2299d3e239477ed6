-- Real weights, small steps and easing after a break are now the default, so their switches are gone.
UPDATE exercise_choices SET choices = json_remove(choices, '$.rounding', '$.gentle', '$.easeAfterBreak');
DELETE FROM exercise_choices WHERE choices = '{}';
