// The steps that Valkey must take as one. They know tables, shelves and expiry, and no rule of the hub.
//
// A record is the key cwm1:TABLE:KEY, which Valkey expires by itself. Beside the records, each table has:
//   cwm1:due:TABLE         a sorted set of its keys by expiry, by which a sweep finds what Valkey has dropped
//   cwm1:ledger:TABLE      a hash of each key's weight and shelf, and of their total under ''
//   cwm1:shelf:TABLE:NAME  a sorted set of a shelf's parts by weight. The root's name is ''.
//   cwm1:stale:TABLE       a sorted set of the keys that go stale, by when they do
import { FLOODED_PART } from '../store';

export const KEY_PREFIX = 'cwm1:';
/** The error that a process gets whose secret is not that of the others. */
export const OTHER_SECRET = 'OTHERSECRET';

const SHARED = `
local PREFIX, SWEEP_LIMIT, INDEX_MARGIN_MS = '${KEY_PREFIX}', 1000, 60000
local SERVICE = PREFIX .. 'service'
local time = redis.call('TIME')
local now = time[1] * 1000 + math.floor(time[2] / 1000)

local function ledgerOf(name) return PREFIX .. 'ledger:' .. name end
local function dueOf(name) return PREFIX .. 'due:' .. name end
local function staleOf(name) return PREFIX .. 'stale:' .. name end
local function shelfOf(name, shelf) return PREFIX .. 'shelf:' .. name .. ':' .. shelf end
local function totalOf(name) return tonumber(redis.call('HGET', ledgerOf(name), '')) or 0 end

-- Changes the total and each shelf of the path. Gives the key of the innermost shelf.
local function weigh(name, path, change)
  if redis.call('HINCRBY', ledgerOf(name), '', change) <= 0 then redis.call('HDEL', ledgerOf(name), '') end
  local parent = shelfOf(name, '')
  for _, shelf in ipairs(path) do
    if tonumber(redis.call('ZINCRBY', parent, change, shelf)) <= 0 then redis.call('ZREM', parent, shelf) end
    parent = shelfOf(name, shelf)
  end
  return parent
end

local function delete(name, key)
  local entry = redis.call('HGET', ledgerOf(name), key)
  redis.call('ZREM', dueOf(name), key)
  redis.call('ZREM', staleOf(name), key)
  if not entry then return end
  local weight, path = unpack(cjson.decode(entry))
  redis.call('DEL', PREFIX .. name .. ':' .. key)
  redis.call('HDEL', ledgerOf(name), key)
  redis.call('ZREM', weigh(name, path, -weight), key)
end

-- True when nothing that has expired is left in the table's indexes.
local function sweep(name)
  local keys = redis.call('ZRANGEBYSCORE', dueOf(name), '-inf', '(' .. now, 'LIMIT', 0, SWEEP_LIMIT)
  for _, key in ipairs(keys) do delete(name, key) end
  return #keys < SWEEP_LIMIT
end

local function totalsOf(names)
  local totals = {}
  for at, name in ipairs(names) do totals[at] = totalOf(name) end
  return totals
end
`;

/**
 * Takes {tables, runId, salt, fingerprint, isNear, presenceMs, longestGapMs, lifetimeMs}. The salt is used only
 * for a new service. Gives a `Pulse`.
 */
const pulse = `${SHARED}
local input = cjson.decode(ARGV[1])
-- Both last only while a process renews them. One is the fingerprint of SERVICE_SECRET, and the other says that
-- some process is near Valkey.
local FINGERPRINT, NEAR = PREFIX .. 'fingerprint', PREFIX .. 'near'
if (redis.call('GET', FINGERPRINT) or input.fingerprint) ~= input.fingerprint then
  return redis.error_reply('${OTHER_SECRET} is in use')
end
redis.call('SET', FINGERPRINT, input.fingerprint, 'PX', input.presenceMs)
if input.isNear then redis.call('SET', NEAR, 1, 'PX', input.presenceMs) end

local runId, pulsedAt = unpack(redis.call('HMGET', SERVICE, 'runId', 'pulsedAt'))
-- A Valkey that has restarted knows nothing, or only what some old file of its own held.
local isNew = runId ~= input.runId
if isNew then redis.call('HSET', SERVICE, 'runId', input.runId, 'salt', input.salt) end
if isNew or now - pulsedAt > input.longestGapMs then redis.call('HSET', SERVICE, 'knownSince', now) end
redis.call('HSET', SERVICE, 'pulsedAt', now)
redis.call('PEXPIRE', SERVICE, input.lifetimeMs)
local isSwept = 1
for _, name in ipairs(input.tables) do if not sweep(name) then isSwept = 0 end end
local service = redis.call('HMGET', SERVICE, 'salt', 'knownSince')
return { service[1], service[2], isSwept, redis.call('EXISTS', NEAR), totalsOf(input.tables) }
`;

/**
 * Takes {tables, salt, process, claimMs, commits}, and applies each commit whose reads still hold. Gives a
 * `CommitResult`.
 */
const commit = `${SHARED}
local input = cjson.decode(ARGV[1])
if redis.call('HGET', SERVICE, 'salt') ~= input.salt then return redis.error_reply('it was emptied') end

local function heaviestKey(name)
  local part = ''
  for _ = 1, 8 do
    local inner = redis.call('ZREVRANGE', shelfOf(name, part), 0, 0)[1]
    if not inner then break end
    if redis.call('HEXISTS', ledgerOf(name), inner) == 1 then return inner end
    part = inner
  end
  return redis.call('ZRANGE', dueOf(name), 0, 0)[1]
end

local function nextToEvict(name, cap)
  local heaviestWeight = tonumber(redis.call('ZREVRANGE', shelfOf(name, ''), 0, 0, 'WITHSCORES')[2]) or 0
  if heaviestWeight > ${FLOODED_PART} * cap then return heaviestKey(name) end
  return redis.call('ZRANGEBYSCORE', staleOf(name), '-inf', now, 'LIMIT', 0, 1)[1] or heaviestKey(name)
end

-- An index outlives its records, and goes by itself should no process be left to sweep it.
local function keep(index, lifetimeMs)
  local wanted = lifetimeMs + INDEX_MARGIN_MS
  if redis.call('PTTL', index) < wanted then redis.call('PEXPIRE', index, wanted) end
end

local evicted = {}
local function put(record)
  local name, key, path = record.table, record.key, record.shelf
  delete(name, key)
  if record.cap and totalOf(name) + record.weight > record.cap then sweep(name) end
  while record.cap and totalOf(name) + record.weight > record.cap do
    local loser = nextToEvict(name, record.cap)
    if not loser then break end
    delete(name, loser)
    evicted[#evicted + 1] = name
  end
  redis.call('SET', PREFIX .. name .. ':' .. key, record.value, 'PX', record.lifetimeMs)
  redis.call('ZADD', dueOf(name), now + record.lifetimeMs, key)
  redis.call('HSET', ledgerOf(name), key, cjson.encode({ record.weight, path }))
  local innermost = weigh(name, path, record.weight)
  keep(dueOf(name), record.lifetimeMs)
  keep(ledgerOf(name), record.lifetimeMs)
  if record.freshMs then
    redis.call('ZADD', staleOf(name), now + record.freshMs, key)
    keep(staleOf(name), record.lifetimeMs)
  end
  if #path == 0 then return end
  -- Ranked by weight, and among equals by age.
  redis.call('ZADD', innermost, record.weight * 1e10 - now, key)
  keep(shelfOf(name, ''), record.lifetimeMs)
  for _, shelf in ipairs(path) do keep(shelfOf(name, shelf), record.lifetimeMs) end
end

-- A commit that was overtaken claims the record for a moment, and the oldest claim holds off other processes.
-- Otherwise a process near Valkey could keep a busy record from a distant one for ever.
local function claimOf(key) return PREFIX .. 'claim:' .. key end
local function olderClaim(key, ticket)
  local claim = redis.call('GET', claimOf(key))
  return claim and claim < ticket and claim
end
local function isOwn(claim) return string.sub(claim, -#input.process) == input.process end

local function mayWrite(places, ticket)
  for _, place in ipairs(places) do
    local claim = olderClaim(PREFIX .. place.table .. ':' .. place.key, ticket)
    if claim and not isOwn(claim) then return false end
  end
  return true
end

local function apply(commit)
  local ticket, isCurrent = commit.since .. input.process, true
  for _, read in ipairs(commit.reads) do
    if (redis.call('GET', read[1]) or cjson.null) ~= read[2] then
      isCurrent = false
      if not olderClaim(read[1], ticket) then redis.call('SET', claimOf(read[1]), ticket, 'PX', input.claimMs) end
    end
  end
  if not (isCurrent and mayWrite(commit.puts, ticket) and mayWrite(commit.deletes, ticket)) then return -1 end
  for _, read in ipairs(commit.reads) do
    local claim = redis.call('GET', claimOf(read[1]))
    if claim and isOwn(claim) then redis.call('DEL', claimOf(read[1])) end
  end
  for _, place in ipairs(commit.deletes) do delete(place.table, place.key) end
  for _, record in ipairs(commit.puts) do put(record) end
  return commit.news and redis.call('PUBLISH', commit.news[1], commit.news[2]) or 0
end

local listeners = {}
for at, commit in ipairs(input.commits) do listeners[at] = apply(commit) end
return { listeners, evicted, totalsOf(input.tables) }
`;

/** Takes a table, a shelf and the salt, and gives the values that are filed there. */
const list = `
if redis.call('HGET', '${KEY_PREFIX}service', 'salt') ~= ARGV[3] then return redis.error_reply('it was emptied') end
local values = {}
for _, key in ipairs(redis.call('ZRANGE', '${KEY_PREFIX}shelf:' .. ARGV[1] .. ':' .. ARGV[2], 0, -1)) do
  values[#values + 1] = redis.call('GET', '${KEY_PREFIX}' .. ARGV[1] .. ':' .. key) or nil
end
return values
`;

export const SCRIPTS = {
  pulse: { lua: pulse, numberOfKeys: 0 },
  commit: { lua: commit, numberOfKeys: 0 },
  list: { lua: list, numberOfKeys: 0 },
};

export type Pulse = [salt: string, knownSince: string, isSwept: 0 | 1, isAnyNear: 0 | 1, totals: number[]];
/** For each commit, how many processes heard its news, or -1 when it was not applied. */
export type CommitResult = [listeners: number[], evictedFrom: string[], totals: number[]];

export interface Scripts {
  pulse(input: string): Promise<Pulse>;
  commit(input: string): Promise<CommitResult>;
  list(table: string, shelf: string, salt: string): Promise<string[]>;
}
