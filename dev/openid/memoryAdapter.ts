import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one kind of the provider's records until the process exits. The provider checks their expiry. */
export function createMemoryAdapter(): Adapter {
  const records = new Map<string, AdapterPayload>();
  return {
    upsert: async (id, payload) => void records.set(id, payload),
    find: async (id) => records.get(id),
    findByUid: async (uid) => [...records.values()].find((record) => record.uid === uid),
    findByUserCode: async (userCode) => [...records.values()].find((record) => record.userCode === userCode),
    consume: async (id) => void records.set(id, { ...records.get(id), consumed: true }),
    destroy: async (id) => void records.delete(id),
    revokeByGrantId: async (grantId) => {
      for (const [id, record] of records) {
        if (record.grantId === grantId) records.delete(id);
      }
    },
  };
}
