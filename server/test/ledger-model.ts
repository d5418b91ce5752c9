/** The shop's rules again, small and independent of `core`, for the simulation to check against. */
const DAY = 86_400_000;
const dayOf = (ms: number) => Math.floor((ms + DAY / 3) / DAY);

export interface Terms {
  id: string;
  priceFen: number;
  bonusFen: number;
  uses: number | null;
  serviceId: string | null;
  validDays: number | null;
}

export interface Card {
  id?: string;
  owner: number;
  terms: Terms;
}

export interface Entry {
  id?: string;
  kind: string;
  owner: number;
  staff: number;
  at: number;
  amount: number;
  card?: Card;
  method?: string;
  /** The service or product, for the repeat guard. */
  what?: string;
  paid?: number;
  balance?: number;
  bonus?: number;
  uses?: number;
  expiry?: number;
  undoes?: Entry;
}

type Change = Partial<Entry> | string;

export class LedgerModel {
  entries: Entry[] = [];

  standing = () =>
    this.entries.filter((e) => !e.undoes && !this.entries.some((r) => r.undoes === e));

  state(card: Card) {
    const own = this.entries.filter((e) => e.card === card);
    const sum = (part: 'paid' | 'balance' | 'bonus' | 'uses') =>
      own.reduce((n, e) => n + (e[part] ?? 0), 0);
    const expiry = Math.max(...this.standing().map((e) => (e.card === card && e.expiry) || 0));
    let status = expiry < dayOf(Date.now()) ? 'expired' : 'active';
    if (card.terms.uses && sum('uses') === 0) status = 'used_up';
    if (own.some((e) => e.kind === 'refund')) status = 'refunded';
    return {
      paidFen: sum('paid'),
      balanceFen: sum('balance'),
      bonusBalanceFen: sum('bonus'),
      usesLeft: card.terms.uses ? sum('uses') : null,
      expiresAt: expiry === Infinity ? null : new Date(expiry * DAY).toISOString().slice(0, 10),
      status,
    };
  }

  sale = (p: Terms): Partial<Entry> => ({
    what: p.id,
    amount: p.priceFen,
    paid: p.priceFen,
    balance: p.uses ? 0 : p.priceFen,
    bonus: p.bonusFen,
    uses: p.uses ?? 0,
    expiry: p.validDays ? dayOf(Date.now()) + p.validDays : Infinity,
  });

  topUp(card: Card, p: Terms): Change {
    const { status } = this.state(card);
    if (status !== 'active') return `card_${status}`;
    if (card.terms.uses || p.uses) return 'not_top_up';
    return card.terms.serviceId === p.serviceId ? this.sale(p) : 'service_not_covered';
  }

  redeem(card: Card, { id, priceFen }: { id: string; priceFen: number }): Change {
    const { status, balanceFen, bonusBalanceFen } = this.state(card);
    if (status !== 'active') return `card_${status}`;
    if ((card.terms.serviceId ?? id) !== id) return 'service_not_covered';
    if (card.terms.uses) return { what: id, amount: 0, uses: -1 };
    const fromBonus = Math.max(0, priceFen - balanceFen);
    if (fromBonus > bonusBalanceFen) return 'insufficient_balance';
    return { what: id, amount: priceFen, balance: fromBonus - priceFen, bonus: -fromBonus };
  }

  refund(card: Card): Change {
    const s = this.state(card);
    if (s.status === 'refunded') return 'card_refunded';
    const { uses } = card.terms;
    const amount = uses
      ? Number((BigInt(s.paidFen) * BigInt(s.usesLeft!)) / BigInt(uses))
      : s.balanceFen;
    return { amount, balance: -s.balanceFen, bonus: -s.bonusBalanceFen, uses: -(s.usesLeft ?? 0) };
  }

  reverse(e: Entry): Change {
    const s = e.card && this.state(e.card);
    if (s?.status === 'refunded') return 'card_refunded';
    if (e.kind === 'issue' || !this.standing().includes(e)) return 'not_reversible';
    const { amount, paid = 0, balance = 0, bonus = 0, uses = 0 } = e;
    if (s && (s.balanceFen < balance || s.bonusBalanceFen < bonus)) return 'not_reversible';
    const turned = {
      amount: 0 - amount,
      paid: -paid,
      balance: -balance,
      bonus: -bonus,
      uses: -uses,
    };
    return { ...e, ...turned, what: undefined, at: Date.now(), undoes: e };
  }

  repeats = ({ owner, what }: Entry) =>
    this.standing().some(
      (e) =>
        what &&
        e.what === what &&
        e.owner === owner &&
        e.at > Date.now() - 600_000 &&
        !(e.paid && this.state(e.card!).status === 'refunded'),
    );

  lastVisit(owner: number) {
    const wash = this.standing().findLast(
      (e) => e.owner === owner && ['redeem', 'cash_wash'].includes(e.kind),
    );
    return wash ? new Date(wash.at).toISOString() : null;
  }

  takenToday = (which: (e: Entry) => boolean) =>
    this.entries
      .filter((e) => e.method && dayOf(e.at) === dayOf(Date.now()) && which(e))
      .reduce((n, e) => (e.kind === 'refund' ? n - e.amount : n + e.amount), 0);
}
