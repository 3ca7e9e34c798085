import { generateScripts } from "./support/operations.js";
import { runSimulation } from "./support/simulation.js";

const STEP_COUNT = 90;

test.each([1, 2, 3])(
  "three devices converge and lose nothing under the faults of seed %i",
  async (seed) => {
    const scripts = generateScripts({ seed, stepCount: STEP_COUNT });

    const { ledger, findings } = await runSimulation(scripts);

    expect(findings).toEqual([]);
    expect(ledger.killCount + ledger.cutCount).toBeGreaterThan(0);
  },
);
