-- Every account request writes a counter. Losing the counts in a crash is harmless, so spare each write the log.
ALTER TABLE "rate_counters" SET UNLOGGED;
