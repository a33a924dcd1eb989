package cli

import (
	"hoverspot/internal/jobs"
	"hoverspot/internal/mail"
	"hoverspot/internal/tasks"
)

// newWorker returns the worker of the serve command, with every task registered.
func newWorker(environment Environment, options Options) (*jobs.Worker, error) {
	sender, err := selectMailSender(environment, options)
	if err != nil {
		return nil, err
	}
	worker := jobs.NewWorker(environment.DB, environment.Redis, environment.Config.RedisPrefix, environment.Logger, environment.Now)
	err = tasks.Register(worker, tasks.Dependencies{
		DB: environment.DB, MailSender: sender, MediaDirectory: environment.Config.MediaDirectory, Now: environment.Now,
	})
	if err != nil {
		return nil, err
	}
	return worker, newZoneRefresher(environment).RegisterTasks(worker)
}

func selectMailSender(environment Environment, options Options) (mail.Sender, error) {
	if options.MailSender != nil {
		return options.MailSender, nil
	}
	if environment.Config.SMTP.Host == "" {
		environment.Logger.Warn("SMTP_HOST is not set: reset codes and review decisions are not mailed")
		return mail.DisabledSender{}, nil
	}
	return mail.NewSMTPSender(environment.Config.SMTP)
}
