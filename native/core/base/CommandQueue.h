#pragma once

#include <atomic>
#include <memory>
#include <utility>

namespace kb {

// Carries changes to the audio thread. A change is a lambda: it is built on the control thread, run
// once on the audio thread, and destroyed back on the control thread. So it swaps new state in, and
// the old state leaves with it.
//
// Changes form a list that only the control thread allocates, so none is ever lost to a full queue.
class CommandQueue {
 public:
  CommandQueue() = default;
  CommandQueue(const CommandQueue&) = delete;
  ~CommandQueue() {
    while (oldest_) oldest_ = std::move(oldest_->next);
  }

  // Control thread.
  template <class Change>
  void post(Change change) {
    newest_->next = std::make_unique<Holder<Change>>(std::move(change));
    newest_ = newest_->next.get();
  }

  // Control thread. All that was posted takes effect together, between two blocks.
  void publish() { published_.store(newest_, std::memory_order_release); }

  // Control thread. Frees the changes that have run.
  void collect() {
    Command* const last = applied_.load(std::memory_order_acquire);
    while (oldest_.get() != last) oldest_ = std::move(oldest_->next);
    last->release();
  }

  // Audio thread.
  void apply() noexcept {
    Command* command = applied_.load(std::memory_order_relaxed);
    for (Command* const last = published_.load(std::memory_order_acquire); command != last;) {
      command = command->next.get();
      command->run();
    }
    applied_.store(command, std::memory_order_release);
  }

 private:
  struct Command {
    virtual ~Command() = default;
    virtual void run() noexcept {}
    virtual void release() {}
    std::unique_ptr<Command> next;
  };

  template <class Change>
  struct Holder : Command {
    explicit Holder(Change held) : change(std::make_unique<Change>(std::move(held))) {}
    void run() noexcept override { (*change)(); }
    void release() override { change.reset(); }
    std::unique_ptr<Change> change;
  };

  std::unique_ptr<Command> oldest_ = std::make_unique<Command>();
  Command* newest_ = oldest_.get();
  std::atomic<Command*> published_{newest_}, applied_{newest_};
};

}  // namespace kb
