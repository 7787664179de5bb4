#pragma once

#include "sequencer/score/Automation.h"

namespace kb::sequencing {

// What the messages have said so far about one strip's notes and lanes. Control thread.
class Draft {
 public:
  void handle(const wire::SetPattern& message);
  void handle(const wire::RemovePattern& message);
  void handle(const wire::SetPatternClips& message);
  void handle(const wire::SetOneShots& message);
  void handle(const wire::SetLanes& message);
  void handle(const wire::SetLanePoints& message);

  // Both share the notes and points with earlier results, and copy none.
  Score score() const;
  std::vector<AutomatedParam> automatedParams() const;

  bool scoreChanged = false, lanesChanged = false;

 private:
  struct Placement {
    uint32_t pattern;
    Tick start, end, offset;
    bool continues;
  };

  struct LaneUse : ParamTarget {
    uint32_t lane, pattern;
  };

  Score unplaced_;
  std::vector<Placement> placements_;
  std::vector<LaneUse> uses_;
  std::map<uint32_t, std::shared_ptr<const std::vector<LanePoint>>> points_;
};

}  // namespace kb::sequencing
